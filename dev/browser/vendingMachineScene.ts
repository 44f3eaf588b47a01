/** Scene coordinates. A canvas of any size shows a part of this area. */
const SCENE = { width: 900, height: 1200 };
const CANDY_COLORS = ['#E5484D', '#F5A524', '#30A46C', '#3E8BF0', '#8E4EC6', '#E93D82', '#8A5A3B'];
const CABINET_COLOR = '#B3262E';
const QR_MODULE_COUNT = 21;

type Context = CanvasRenderingContext2D;
type Rectangle = [x: number, y: number, width: number, height: number];

export interface Viewpoint {
  centerX: number;
  centerY: number;
  zoom: number;
  rotation: number;
}

export const LABEL_VIEWPOINT: Viewpoint = { centerX: 678, centerY: 808, zoom: 2.2, rotation: 0.04 };

export const PHOTO_VIEWPOINTS: Viewpoint[] = [
  { centerX: 450, centerY: 600, zoom: 1, rotation: 0 },
  { centerX: 370, centerY: 440, zoom: 1.9, rotation: -0.05 },
  { centerX: 640, centerY: 470, zoom: 2.3, rotation: 0.03 },
  { centerX: 400, centerY: 860, zoom: 1.7, rotation: 0.04 },
  { centerX: 330, centerY: 600, zoom: 3.2, rotation: -0.02 },
];

function fillBox(context: Context, fill: string | CanvasGradient, box: Rectangle, radius = 0) {
  context.fillStyle = fill;
  context.beginPath();
  context.roundRect(...box, radius);
  context.fill();
}

function fillText(context: Context, text: string, color: string, size: number, at: number[]) {
  const [x = 0, y = 0] = at;
  context.fillStyle = color;
  context.font = `700 ${size}px sans-serif`;
  context.textAlign = 'center';
  context.fillText(text, x, y);
}

function createGradient(context: Context, line: Rectangle, colors: string[]) {
  const gradient = context.createLinearGradient(...line);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

function drawRoom(context: Context) {
  const wall = createGradient(context, [0, 0, 0, 1060], ['#D9D2C7', '#B9B0A3']);
  const floor = createGradient(context, [0, 1060, 0, 1300], ['#7C7168', '#5A514A']);
  fillBox(context, wall, [-600, -600, 2100, 1660]);
  fillBox(context, floor, [-600, 1060, 2100, 800]);
  fillBox(context, 'rgba(0, 0, 0, 0.25)', [120, 1090, 680, 50], 25);
}

function drawShelves(context: Context) {
  const backWall = createGradient(context, [0, 230, 0, 900], ['#4B5560', '#1C2228']);
  fillBox(context, backWall, [170, 230, 410, 680], 12);
  for (let row = 0; row < 5; row++) {
    const top = 255 + row * 131;
    for (let column = 0; column < 5; column++) {
      const left = 186 + column * 78;
      const color = CANDY_COLORS[(row * 3 + column * 2) % CANDY_COLORS.length] ?? CABINET_COLOR;
      fillBox(context, color, [left, top, 64, 92], 7);
      fillBox(context, 'rgba(255, 255, 255, 0.25)', [left, top + 5, 64, 6]);
      fillBox(context, '#FFF8EC', [left + 9, top + 24, 46, 26], 13);
      fillBox(context, color, [left + 18, top + 34, 28, 6], 3);
      context.strokeStyle = '#D5DAE0';
      context.lineWidth = 3;
      context.beginPath();
      context.arc(left + 32, top + 82, 24, Math.PI * 0.85, Math.PI * 2.15);
      context.stroke();
      fillBox(context, '#11161B', [left - 7, top + 94, 78, 22]);
      fillText(context, `${'ABCDE'[row]}${column + 1}`, '#E8ECF0', 13, [left + 32, top + 110]);
    }
  }
  const reflection = ['rgba(255, 255, 255, 0.22)', 'transparent', 'rgba(255, 255, 255, 0.08)'];
  fillBox(context, createGradient(context, [170, 230, 580, 700], reflection), [170, 230, 410, 680]);
}

function drawControlPanel(context: Context) {
  fillBox(context, '#22262B', [605, 230, 146, 420], 12);
  fillBox(context, '#0E2A1F', [622, 252, 112, 52], 6);
  fillText(context, 'READY', '#5FD6A4', 22, [678, 286]);
  [...'123456789*0#'].forEach((key, index) => {
    const left = 624 + (index % 3) * 38;
    const top = 328 + Math.floor(index / 3) * 42;
    fillBox(context, '#C9CED4', [left, top, 32, 34], 6);
    fillText(context, key, '#22262B', 17, [left + 16, top + 23]);
  });
  fillBox(context, '#9AA1A9', [650, 520, 56, 96], 10);
  fillBox(context, '#11161B', [674, 538, 8, 60], 4);
}

/** The label resembles a QR code and encodes nothing. */
function drawLabel(context: Context) {
  const moduleSize = 4;
  const [left, top] = [636, 700];
  fillBox(context, '#FFFFFF', [left - 12, top - 12, 108, 108], 8);
  for (let row = 0; row < QR_MODULE_COUNT; row++) {
    for (let column = 0; column < QR_MODULE_COUNT; column++) {
      if (Math.sin(row * 91.7 + column * column * 37.3 + row * column) < 0) continue;
      const module: Rectangle = [left + column * moduleSize, top + row * moduleSize, 4, 4];
      fillBox(context, '#111111', module);
    }
  }
  for (const [x, y] of [
    [left, top],
    [left + 56, top],
    [left, top + 56],
  ] as const) {
    fillBox(context, '#FFFFFF', [x - 4, y - 4, 36, 36]);
    fillBox(context, '#111111', [x, y, 28, 28]);
    fillBox(context, '#FFFFFF', [x + 4, y + 4, 20, 20]);
    fillBox(context, '#111111', [x + 8, y + 8, 12, 12]);
  }
}

export function drawVendingMachine(canvas: HTMLCanvasElement, viewpoint: Viewpoint): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  const scale = Math.max(canvas.width / SCENE.width, canvas.height / SCENE.height) * viewpoint.zoom;
  context.resetTransform();
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(viewpoint.rotation);
  context.scale(scale, scale);
  context.translate(-viewpoint.centerX, -viewpoint.centerY);

  drawRoom(context);
  const cabinet = createGradient(context, [140, 0, 780, 0], ['#D23A3F', CABINET_COLOR, '#861A21']);
  fillBox(context, cabinet, [140, 90, 640, 1020], 26);
  fillBox(context, '#FFF3DF', [170, 118, 581, 88], 12);
  fillText(context, 'SWEETS & TREATS', CABINET_COLOR, 52, [460, 181]);
  drawShelves(context);
  drawControlPanel(context);
  drawLabel(context);
  fillBox(context, '#1A1D21', [200, 950, 350, 105], 14);
  fillText(context, 'PUSH', '#6F7780', 34, [375, 1015]);
  fillBox(context, '#1A1D21', [640, 965, 76, 76], 12);
}
