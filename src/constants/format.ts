/** The version shared by the device store, the Firestore documents and the backup file. */
export const FORMAT_VERSION = 1

/** Each collection is spread over this many storage keys. Changing it changes the format. */
export const BUCKET_COUNT = 32

/** The id of the one record in the settings collection. */
export const SETTINGS_ID = 'app'

/** The uuid namespace of ids that two devices must derive alike. */
export const ID_NAMESPACE = '6f1d5c0e-8a47-4b39-9c52-3e7a1b04d8f6'
