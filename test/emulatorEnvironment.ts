import { randomUUID } from 'node:crypto'
import type { EmulatorAddresses } from '../dev/cloud/emulatorAddresses'

function parseAddress(address: string): EmulatorAddresses['auth'] {
  const { hostname, port } = new URL(`http://${address}`)
  return { host: hostname, port: Number(port) }
}

/** The emulators that test/withEmulators.mjs started for this run. */
export function getEmulatorAddresses(): EmulatorAddresses {
  const projectId = process.env.GCLOUD_PROJECT
  const auth = process.env.FIREBASE_AUTH_EMULATOR_HOST
  const firestore = process.env.FIRESTORE_EMULATOR_HOST
  if (!projectId || !auth || !firestore) {
    throw new Error('The emulator addresses are not set. Run this through test/withEmulators.mjs.')
  }
  return { projectId, auth: parseAddress(auth), firestore: parseAddress(firestore) }
}

/** A unique address. The first sign-in with it creates an empty account. */
export function createTestEmail(): string {
  return `planner-${randomUUID().slice(0, 8)}@example.com`
}
