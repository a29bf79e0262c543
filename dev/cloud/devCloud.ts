import type { Cloud } from '@/types/cloud'

export const devCloud: Cloud | null = null
