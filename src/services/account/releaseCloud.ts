import type { Cloud } from '@/types/cloud'

export const releaseCloud: Cloud | null = null
