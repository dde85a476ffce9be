import { childrenNamed, type XmlElement } from '../../formats/resources/binaryXml';
import { rawText, type AttributeReader } from './attributeReader';
import type { Capability, Component, ComponentType } from '../model';

const TYPE_OF_ELEMENT = new Map<string, ComponentType>([
  ['activity', 'activity'],
  ['activity-alias', 'activity'],
  ['service', 'service'],
  ['receiver', 'receiver'],
  ['provider', 'provider'],
]);

/** Either sign counts: the permission that guards such a component, or the action that Android finds it by. */
const CAPABILITY_OF_SIGN = new Map<string | null, Capability>([
  ['android.permission.BIND_ACCESSIBILITY_SERVICE', 'accessibility'],
  ['android.accessibilityservice.AccessibilityService', 'accessibility'],
  ['android.permission.BIND_NOTIFICATION_LISTENER_SERVICE', 'notifications'],
  ['android.service.notification.NotificationListenerService', 'notifications'],
  ['android.permission.BIND_INPUT_METHOD', 'keyboard'],
  ['android.view.InputMethod', 'keyboard'],
  ['android.permission.BIND_VPN_SERVICE', 'vpn'],
  ['android.net.VpnService', 'vpn'],
  ['android.permission.BIND_DEVICE_ADMIN', 'deviceAdmin'],
  ['android.app.action.DEVICE_ADMIN_ENABLED', 'deviceAdmin'],
]);

function qualify(name: string, packageName: string): string {
  if (name.startsWith('.')) return packageName + name;
  return name === '' || name.includes('.') ? name : `${packageName}.${name}`;
}

function capabilityOf(element: XmlElement, filters: XmlElement[], read: AttributeReader): Capability | null {
  const actions = filters.flatMap((filter) => childrenNamed(filter, 'action'));
  const signs = [read.textOrId(element, 'permission'), ...actions.map((action) => rawText(action, 'name'))];
  return CAPABILITY_OF_SIGN.get(signs.find((sign) => CAPABILITY_OF_SIGN.has(sign)) ?? null) ?? null;
}

export function readComponents(application: XmlElement | undefined, packageName: string, read: AttributeReader) {
  const components: Component[] = [];
  for (const element of application?.children ?? []) {
    const type = TYPE_OF_ELEMENT.get(element.name);
    if (!type) continue;
    const name = qualify(read.textOrId(element, 'name') ?? '', packageName);
    const target = element.name === 'activity-alias' ? read.textOrId(element, 'targetActivity') : null;
    const filters = childrenNamed(element, 'intent-filter');
    components.push({
      type,
      name,
      className: target ? qualify(target, packageName) : name,
      exported: read.boolean(element, 'exported'),
      hasIntentFilter: filters.length > 0,
      capability: type === 'service' || type === 'receiver' ? capabilityOf(element, filters, read) : null,
    });
  }
  return components;
}
