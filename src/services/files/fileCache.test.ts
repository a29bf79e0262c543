import { beforeEach, expect, test, vi } from 'vitest'
import { fakeDevice, launch } from '@test/fakeDevice'
import { deleteExportedFiles } from './fileCache'
import { pickFile } from './pickFile'
import { exportFile } from './share'

/** The text of each file, by URI. */
const files = vi.hoisted(() => new Map())

// A stand-in in which, as documented, `delete` throws for a path that does not exist.
vi.mock('expo-file-system', () => {
  class Path {
    constructor(...segments) {
      this.uri = segments.join('/')
    }
    listUris = () => [...files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`))
    get exists() {
      return this.listUris().length > 0
    }
    create = () => files.set(this.uri, '')
    write = (text) => files.set(this.uri, text)
    arrayBuffer = async () => new TextEncoder().encode(files.get(this.uri)).buffer
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist.`)
      for (const uri of this.listUris()) files.delete(uri)
    }
  }
  return { File: Path, Directory: Path, Paths: { cache: 'cache' } }
})
vi.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    const uri = 'cache/picker/tasks.csv'
    files.set(uri, 'Login')
    return { assets: [{ uri, name: 'tasks.csv', size: 5 }] }
  },
}))
vi.mock('expo-sharing', () => ({ shareAsync: async () => {} }))
vi.mock('react-native', () => ({ Share: {} }))

const exportBackup = () => exportFile({ name: 'backup.json', type: 'json', text: '{}' })
const launchApp = () => launch({ device: fakeDevice({ deleteExportedFiles }) })

beforeEach(() => files.clear())

test('a picked file is deleted after it is read', async () => {
  expect((await pickFile(1)).value.bytes).toEqual(new TextEncoder().encode('Login'))
  expect(files.size).toBe(0)
})

test('a picked file over the size limit is deleted', async () => {
  expect((await pickFile(0)).ok).toBe(false)
  expect(files.size).toBe(0)
})

test('an exported file remains after the share sheet closes', async () => {
  await exportBackup()
  expect([...files.values()]).toEqual(['{}'])
})

test('an exported file is deleted at the next launch', async () => {
  await exportBackup()
  await launchApp()
  await vi.waitFor(() => expect(files.size).toBe(0))
})

test('an exported file is deleted with all data', async () => {
  const { stores } = await launchApp()
  await exportBackup()
  stores.sync.getState().eraseDevice()
  expect(files.size).toBe(0)
})
