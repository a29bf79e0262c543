import { defineBackendContract } from './backendContract'
import { createMemoryClient } from './memoryBackend'
import { createMemoryServer } from './memoryServer'

const server = createMemoryServer()

defineBackendContract((email) => createMemoryClient(server, email))
