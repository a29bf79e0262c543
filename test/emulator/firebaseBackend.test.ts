import { defineBackendContract } from '../sync/backendContract'
import { createEmulatorClient } from './emulatorClient'

defineBackendContract(createEmulatorClient)
