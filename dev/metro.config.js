const path = require('node:path')
const { createMetroConfig } = require('../metro.base')

const config = createMetroConfig(module.path)
config.watchFolders = [path.dirname(module.path)]

module.exports = config
