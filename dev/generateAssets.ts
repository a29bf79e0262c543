// Regenerates every image in assets/. Run from the repository root: npx tsx dev/generateAssets.ts
import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'
import { PALETTES, type Palette } from '@/constants/palette'
import { CHROMIUM } from '../test/chromium'

type ImageSpec = { width: number; height: number; pixelRatio: number; html: string }

type LogoOptions = {
  colours: Pick<Palette, 'text' | 'accent'>
  /** The logo's width as a fraction of the image's width. */
  widthFraction: number
  css?: string
  size?: number
}

const { light, dark } = PALETTES
const LOGO_VIEW_BOX_SIZE = 48

/** Centres the shapes of the `Logo` component in a square image. */
function createLogoSpec({ colours, widthFraction, css = '', size = 1024 }: LogoOptions): ImageSpec {
  const viewBoxSize = LOGO_VIEW_BOX_SIZE / widthFraction
  const origin = (LOGO_VIEW_BOX_SIZE - viewBoxSize) / 2
  const html = `
    <svg viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}" style="display: block; ${css}">
      <path d="M10 24a14 14 0 0 0 28 0z" fill="${colours.accent}" />
      <circle cx="24" cy="24" r="14" fill="none" stroke="${colours.text}" stroke-width="4.5" />
      <path d="M3 24h42" stroke="${colours.accent}" stroke-width="4.5" stroke-linecap="round" />
    </svg>`
  return { width: size, height: size, pixelRatio: 1, html }
}

function createFontFaceRule(fontFamily: string, fontFile: string): string {
  const base64 = readFileSync(`node_modules/@expo-google-fonts/${fontFile}`, 'base64')
  return `@font-face { font-family: ${fontFamily}; src: url(data:font/ttf;base64,${base64}) }`
}

/** The preview image that Android's widget picker shows. */
function createWidgetPreviewSpec(size: 'small' | 'medium'): ImageSpec {
  const isMedium = size === 'medium'
  const doneLabel = '<span style="font: 12px Mono">20% done</span>'
  const daysLayout = isMedium ? 'align-items: center; gap: 4px' : 'flex-direction: column'
  const html = `
    <style>
      ${createFontFaceRule('Regular', 'sora/400Regular/Sora_400Regular.ttf')}
      ${createFontFaceRule('SemiBold', 'sora/600SemiBold/Sora_600SemiBold.ttf')}
      ${createFontFaceRule('Heavy', 'sora/700Bold/Sora_700Bold.ttf')}
      ${createFontFaceRule('Mono', 'jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf')}
      main {
        display: flex; flex-direction: column; box-sizing: border-box; height: 100vh; padding: 16px;
        border-radius: 22px; background: ${light.surface}; color: ${light.muted};
        font: 12.5px Regular;
      }
      b { color: ${light.text} }
      .bar { height: 8px; border-radius: 4px }
    </style>
    <main>
      <b style="font: ${isMedium ? 18 : 14}px SemiBold">Sprint 24</b>
      ${isMedium ? 'Checkout · 4 Jan – 15 Jan' : ''}
      <div style="display: flex; margin-top: auto; ${daysLayout}">
        <b style="font: 34px Heavy">9</b>
        <span style="flex: 1">days left</span>
        ${isMedium ? doneLabel : ''}
      </div>
      <div class="bar" style="margin: 4px 0; background: ${light.border}">
        <div class="bar" style="width: 20%; background: ${light.accent}"></div>
      </div>
      ${isMedium ? '' : doneLabel}
    </main>`
  return { width: isMedium ? 340 : 170, height: 170, pixelRatio: 3, html }
}

/** Fits the safe zone of an Android adaptive icon: a circle of 61% of the image's width. */
const ADAPTIVE_WIDTH_FRACTION = 0.54

const IMAGE_SPECS: Record<string, ImageSpec> = {
  icon: createLogoSpec({ colours: light, widthFraction: 0.8, css: `background: ${light.page}` }),
  'icon-dark': createLogoSpec({
    colours: dark,
    widthFraction: 0.8,
    css: `background: ${dark.page}`,
  }),
  'adaptive-icon': createLogoSpec({ colours: light, widthFraction: ADAPTIVE_WIDTH_FRACTION }),
  'monochrome-icon': createLogoSpec({
    colours: { text: 'white', accent: 'white' },
    widthFraction: ADAPTIVE_WIDTH_FRACTION,
  }),
  splash: createLogoSpec({ colours: light, widthFraction: 1 }),
  'splash-dark': createLogoSpec({ colours: dark, widthFraction: 1 }),
  favicon: createLogoSpec({
    colours: light,
    widthFraction: 0.94,
    css: `background: ${light.page}; border-radius: 22%`,
    size: 192,
  }),
  'widget-small': createWidgetPreviewSpec('small'),
  'widget-medium': createWidgetPreviewSpec('medium'),
}

async function generateAssets(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM)
  for (const [name, { width, height, pixelRatio, html }] of Object.entries(IMAGE_SPECS)) {
    const page = await browser.newPage({
      viewport: { width, height },
      deviceScaleFactor: pixelRatio,
    })
    await page.setContent(`<!doctype html><body style="margin: 0">${html}`)
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true })
  }
  await browser.close()
}

void generateAssets()
