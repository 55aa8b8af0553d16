// The palette and the SVG primitives that all scenes share.

export const COLORS = {
    background: '#FBF8F3',
    ink: '#1C2B2A',
    grey: '#5C6B69',
    teal: '#0F6B66',
    paleTeal: '#D8ECE9',
    amber: '#B7791F',
    paleAmber: '#FBEBCB',
    coral: '#C8553D',
    paleCoral: '#F7DDD5',
};

type TAttributes = Record<string, string | number>;

export function drawElement(tagName: string, attributes: TAttributes, children: string[] = []): string {
    const serializedAttributes = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
    return `<${tagName} ${serializedAttributes.join(' ')}>${children.join('')}</${tagName}>`;
}

export function drawGroup(attributes: TAttributes, children: string[]): string {
    return drawElement('g', attributes, children);
}

export function drawCircle(x: number, y: number, radius: number, fill: string, attributes: TAttributes = {}): string {
    return drawElement('circle', { cx: x, cy: y, r: radius, fill, ...attributes });
}

export function drawShape(pathData: string, fill: string, attributes: TAttributes = {}): string {
    return drawElement('path', { d: pathData, fill, 'stroke-linejoin': 'round', ...attributes });
}

export function drawStroke(pathData: string, color: string, width: number, attributes: TAttributes = {}): string {
    const stroke = { stroke: color, 'stroke-width': width, 'stroke-linecap': 'round' };
    return drawShape(pathData, 'none', { ...stroke, ...attributes });
}

/** Draws one line of text, centred on `x` by default, with its baseline at `y`. */
export function drawText(text: string, x: number, y: number, attributes: TAttributes = {}): string {
    const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    const defaults = { fill: COLORS.ink, 'font-size': 28, 'text-anchor': 'middle' };
    return drawElement('text', { x, y, ...defaults, ...attributes }, [escapedText]);
}
