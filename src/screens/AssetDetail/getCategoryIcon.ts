import type { IconName } from '../../types/icon';

/** Categories are free text, so the first pattern that matches chooses the icon. */
const CATEGORY_ICONS: [RegExp, IconName][] = [
  [/laptop|notebook/i, 'laptop'],
  [/desktop|workstation|computer/i, 'desktop-tower-monitor'],
  [/monitor|display/i, 'monitor'],
  [/tablet/i, 'tablet'],
  [/projector|audio|video|headphone|microphone|\bav\b/i, 'projector'],
  [/phone|mobile/i, 'cellphone'],
  [/printer|scanner/i, 'printer-outline'],
  [/camera/i, 'camera-outline'],
  [/server/i, 'server'],
  [/network|router/i, 'router-network'],
  [/peripheral|accessor|keyboard|dock/i, 'keyboard-outline'],
  [/furniture|chair|desk/i, 'chair-rolling'],
  [/vehicle/i, 'truck-outline'],
  [/test|measur|instrument|\blab\b/i, 'gauge'],
  [/tool|machine/i, 'tools'],
];

export function getCategoryIcon(category: string): IconName {
  const entry = CATEGORY_ICONS.find(([pattern]) => pattern.test(category));
  return entry?.[1] ?? 'package-variant-closed';
}
