// The first date formatter in a process loads the browser's calendar data, for all of its threads.
// Made here, it costs the page nothing.
new Intl.DateTimeFormat('en-US', { timeZone: 'UTC' }).format()
new Intl.DateTimeFormat().format()
close()
