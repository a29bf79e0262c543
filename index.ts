import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { releaseCloud } from '@/services/account/releaseCloud'
import { device } from '@/services/device'
import type { Services } from '@/types/services'
import { widgetPublisher } from '@/widgets/publisher'
import { App } from './App'

// docs/releasing.md says how to hand in a store's billing and a crash reporter.
const services: Services = {
  device,
  billing: null,
  crashReporter: null,
  cloud: releaseCloud,
  widgets: widgetPublisher,
}

registerRootComponent(() => createElement(App, { services }))
