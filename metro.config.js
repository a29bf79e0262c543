const { createMetroConfig } = require('./metro.base')

module.exports = createMetroConfig(module.path)
