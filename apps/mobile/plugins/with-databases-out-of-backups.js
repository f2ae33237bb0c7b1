const { withAppDelegate } = require('expo/config-plugins')

const ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)'
const EXCLUSION = `    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("databases", isDirectory: true)
    var outOfBackups = URLResourceValues()
    outOfBackups.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(outOfBackups)

`

function excludeDatabases(appDelegate) {
  if (appDelegate.includes(EXCLUSION)) return appDelegate
  if (!appDelegate.includes(ANCHOR))
    throw new Error('AppDelegate.swift has changed: update this plugin’s anchor.')
  return appDelegate.replace(ANCHOR, EXCLUSION + ANCHOR)
}

/** The key never leaves the iPhone, so databases restored from iCloud onto another could never be opened. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = excludeDatabases(mod.modResults.contents)
    return mod
  })
