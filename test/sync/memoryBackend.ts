import { CloudError } from '@/services/sync/errors'
import { createObservable } from './observable'

const createOutageError = () => new CloudError('unreachable', 'Simulated outage.')

function openMemoryConnection(data, network) {
  const cleanups = []

  /** Runs `operation` on the server, with latency before and after it. */
  function sendRequest(operation, { losesResponse = false } = {}) {
    const latency = network.getLatency()
    return new Promise((resolve, reject) => {
      setTimeout(() => {
        if (!network.isReachable) return reject(createOutageError())
        const response = operation(Date.now() - latency)
        if (!losesResponse) setTimeout(() => resolve(response), network.getLatency())
      }, latency)
    })
  }

  /** Calls `deliver` once, and again after each change to `target`. */
  function watchTarget(target, deliver, onError) {
    let timer
    function scheduleDelivery(changedTarget) {
      if (changedTarget !== target) return
      timer ??= setTimeout(() => {
        timer = undefined
        if (network.isReachable) deliver()
        else onError(createOutageError())
      }, network.getLatency())
    }
    function unsubscribe() {
      data.listeners.delete(scheduleDelivery)
      clearTimeout(timer)
    }
    data.listeners.add(scheduleDelivery)
    cleanups.push(unsubscribe)
    scheduleDelivery(target)
    return unsubscribe
  }

  return {
    fetchServerTime: () => sendRequest(() => Date.now()),
    watchAccount: (onAccount) =>
      watchTarget(
        'account',
        () => onAccount(data.account),
        () => onAccount(null),
      ),
    watchCollection(name, cursor, onDocuments, onError) {
      const delivered = new Set()
      function deliver() {
        const documents = [...data.collections[name].values()].filter(
          (document) => document.syncedAt > cursor && !delivered.has(document),
        )
        documents.forEach((document) => delivered.add(document))
        onDocuments(documents)
      }
      return watchTarget(name, deliver, onError)
    },
    // `syncedAt` is the request time, so unequal latencies commit documents out of its order.
    writeRecord: (name, record, epoch) =>
      sendRequest((requestTime) => data.writeRecord(name, record, epoch, requestTime), {
        losesResponse: network.losesAcknowledgements,
      }),
    fetchDocument: (name, id) => sendRequest(() => data.collections[name].get(id) ?? null),
    incrementEpoch: ({ closed }) => sendRequest(() => data.incrementEpoch(closed)),
    deleteOldDocuments: (account) => sendRequest(() => data.deleteOldDocuments(account)),
    close: () => cleanups.forEach((cleanup) => cleanup()),
  }
}

/** One device's backend for a memory server. It signs in as `client.email`. */
export function createMemoryClient(server, email) {
  const user = createObservable(null)
  const online = createObservable(true)
  const network = { isReachable: true, losesAcknowledgements: false, getLatency: () => 2 }
  const client = {
    email,
    network,
    setOnline: online.set,
    backend: {
      watchOnline: online.watch,
      openConnection: (uid) => openMemoryConnection(server.getUserData(uid), network),
      auth: {
        watchUser: user.watch,
        signIn: async (provider) => user.set({ uid: client.email, email: client.email, provider }),
        reauthenticate: async () => {},
        signOut: async () => user.set(null),
        deleteUser: async () => user.set(null),
      },
    },
  }
  return client
}
