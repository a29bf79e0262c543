import * as v from 'valibot'

/** The storage key through which tests point the dev build at their own emulators. */
export const EMULATOR_ADDRESSES_KEY = 'loadline.dev.emulators'

const addressSchema = v.object({ host: v.string(), port: v.number() })

export const emulatorAddressesSchema = v.object({
  projectId: v.string(),
  auth: addressSchema,
  firestore: addressSchema,
})

export type EmulatorAddresses = v.InferOutput<typeof emulatorAddressesSchema>
