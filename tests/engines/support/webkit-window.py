#!/usr/bin/python3
"""The browser that WebKitWebDriver drives. WebKit's own MiniBrowser is always private when it is automated."""
import sys

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import Gtk, WebKit2

# Safari ships these, and WebKitGTK leaves them off.
SAFARI_FEATURES = ("StorageAPI", "FileSystem", "AccessHandle")


def safari_settings():
    settings = WebKit2.Settings(enable_media_stream=True)
    known = WebKit2.Settings.get_all_features()
    by_name = {known.get(i).get_identifier(): known.get(i) for i in range(known.get_length())}
    for name in SAFARI_FEATURES:
        settings.set_feature_enabled(by_name[name], True)
    return settings


class Browser:
    def __init__(self, is_private):
        # A normal window keeps its data under HOME, which is the test's own folder.
        self.context = WebKit2.WebContext.new_ephemeral() if is_private else WebKit2.WebContext()
        self.context.set_preferred_languages(["en-GB"])
        self.context.set_automation_allowed(True)
        self.context.connect("automation-started", self.attach)

    def attach(self, _context, session):
        about = WebKit2.ApplicationInfo()
        about.set_name("webkit-window")
        session.set_application_info(about)
        session.connect("create-web-view", self.new_tab)

    def new_tab(self, _session):
        page = WebKit2.WebView(
            web_context=self.context, settings=safari_settings(), is_controlled_by_automation=True
        )
        frame = Gtk.Window(default_width=500, default_height=900)
        frame.add(page)
        frame.show_all()
        page.connect("close", lambda _page: frame.destroy())
        return page


browser = Browser(is_private="--private" in sys.argv)
Gtk.main()
