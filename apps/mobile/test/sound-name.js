const { parse } = require('node:path')

/** Turns an imported sound into its name, so that a test can tell which one played. */
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(parse(path).name)}` }) }
