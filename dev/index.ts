import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { device } from '@/services/device'
import { devCloud } from './cloud/devCloud'
import { consoleReporter } from './consoleReporter'
import { DevRoot } from './DevRoot'
import { createLocalBilling } from './localBilling'
import { devWidgets } from './widgets/devWidgets'

const services = {
  device,
  billing: createLocalBilling(device),
  crashReporter: consoleReporter,
  cloud: devCloud,
  widgets: devWidgets,
}

registerRootComponent(() => createElement(DevRoot, { services }))
