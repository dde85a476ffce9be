import { attributeId } from './androidAttributes';
import type { XmlAttribute, XmlElement } from './binaryXml';

/** Ids of the framework's attributes that drawables and colours use. Shrunk builds blank the names. */
// prettier-ignore
export const DRAWABLE_ATTRIBUTES = {
  drawable: attributeId('drawable'), src: attributeId('src'),
  state_pressed: 0x010100a7, gravity: 0x010100af, tint: 0x01010121, height: 0x01010155, width: 0x01010159,
  shape: 0x0101019a, startColor: 0x0101019d, endColor: 0x0101019e, angle: 0x010101a0, type: 0x010101a1,
  centerX: 0x010101a2, centerY: 0x010101a3, gradientRadius: 0x010101a4, color: 0x010101a5, dashWidth: 0x010101a6,
  radius: 0x010101a8, topLeftRadius: 0x010101a9, topRightRadius: 0x010101aa, bottomLeftRadius: 0x010101ab,
  bottomRightRadius: 0x010101ac, left: 0x010101ad, top: 0x010101ae, right: 0x010101af, bottom: 0x010101b0,
  pivotX: 0x010101b5, pivotY: 0x010101b6, insetLeft: 0x010101b7, insetRight: 0x010101b8, insetTop: 0x010101b9,
  insetBottom: 0x010101ba, tileMode: 0x01010201, centerColor: 0x0101020b, alpha: 0x0101031f, scaleX: 0x01010324,
  scaleY: 0x01010325, rotation: 0x01010326, tintMode: 0x010103fb, viewportWidth: 0x01010402,
  viewportHeight: 0x01010403, fillColor: 0x01010404, pathData: 0x01010405, strokeColor: 0x01010406,
  strokeWidth: 0x01010407, trimPathStart: 0x01010408, trimPathEnd: 0x01010409, strokeLineCap: 0x0101040b,
  strokeLineJoin: 0x0101040c, strokeMiterLimit: 0x0101040d, paddingMode: 0x01010457, translateX: 0x0101045a,
  translateY: 0x0101045b, tileModeX: 0x01010477, tileModeY: 0x01010478, inset: 0x010104b5, strokeAlpha: 0x010104cb,
  fillAlpha: 0x010104cc, start: 0x010104db, end: 0x010104dc, startX: 0x01010510, startY: 0x01010511,
  endX: 0x01010512, endY: 0x01010513, offset: 0x01010514, fillType: 0x0101051e, lStar: 0x01010647,
};

export type DrawableAttribute = keyof typeof DRAWABLE_ATTRIBUTES;

export function drawableAttribute(element: XmlElement | undefined, name: DrawableAttribute): XmlAttribute | undefined {
  const id = DRAWABLE_ATTRIBUTES[name];
  return element?.attributes.find((attribute) => attribute.id === id);
}

/** The `@android:color/…` that are the same on every phone, as 0xAARRGGBB by id. */
export const FRAMEWORK_COLORS = new Map([
  [0x01060000, 0xffaaaaaa], // darker_gray
  [0x0106000b, 0xffffffff], // white
  [0x0106000c, 0xff000000], // black
  [0x0106000d, 0x00000000], // transparent
  [0x0106000e, 0xff000000], // background_dark
  [0x0106000f, 0xffffffff], // background_light
  [0x01060012, 0xff33b5e5], // holo_blue_light
  [0x01060013, 0xff0099cc], // holo_blue_dark
  [0x01060014, 0xff99cc00], // holo_green_light
  [0x01060015, 0xff669900], // holo_green_dark
  [0x01060016, 0xffff4444], // holo_red_light
  [0x01060017, 0xffcc0000], // holo_red_dark
  [0x01060018, 0xffffbb33], // holo_orange_light
  [0x01060019, 0xffff8800], // holo_orange_dark
  [0x0106001a, 0xffaa66cc], // holo_purple
  [0x0106001b, 0xff00ddff], // holo_blue_bright
]);
