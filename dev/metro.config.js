const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const here = path.dirname(module.filename)
const config = getDefaultConfig(here)
config.watchFolders = [path.dirname(here)]

module.exports = config
