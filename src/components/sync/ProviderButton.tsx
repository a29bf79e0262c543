export { DefaultProviderButton as ProviderButton } from './DefaultProviderButton'
