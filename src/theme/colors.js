export const COLORS = {
  action: '#0B7285',
  deep: '#005F73',
  accent: '#5DBCD2',
  mist: '#B8E4EE',
  tint: '#E8F7FA',
  sun: '#F9A03F',

  page: '#F4F7F8',
  card: '#FFFFFF',
  line: '#E3EAED',
  edge: '#C9D4D9',
  outline: '#7C8B93',

  text: '#1A2B32',
  soft: '#5C6B73',
  inverse: '#FFFFFF',

  good: '#276F2B',
  goodWash: '#E6F4E7',
  waiting: '#9A4508',
  waitingWash: '#FFF1DE',
  danger: '#C62828',
  dangerWash: '#FDECEC',

  sunInk: '#8A4300',
  roseInk: '#9B2350',
  leafInk: '#2B6420',
  plumInk: '#553699',
  skyInk: '#1F4C9B',

  wave: '#4FD1F5',
  orangeMoney: '#FF8A1F',

  stage: '#0F172A',
  stageSoft: '#CBD5E1',
  glass: 'rgba(255, 255, 255, 0.14)',
  tray: 'rgba(15, 23, 42, 0.88)',
  ready: '#8CE38F',
  scrim: 'rgba(15, 23, 42, 0.6)',
  clear: 'transparent',
};

/** Text and ground that go together, each pair at a contrast of 4.5 or more. */
export const TONES = {
  info: { ink: 'deep', ground: COLORS.tint },
  good: { ink: 'good', ground: COLORS.goodWash },
  waiting: { ink: 'waiting', ground: COLORS.waitingWash },
  danger: { ink: 'danger', ground: COLORS.dangerWash },
  neutral: { ink: 'soft', ground: COLORS.line },
  onDark: { ink: 'inverse', ground: COLORS.glass },
  main: { ink: 'inverse', ground: COLORS.action },
  alarm: { ink: 'inverse', ground: COLORS.danger },

  // For specialties and kinds of document.
  teal: { ink: 'deep', ground: '#D3EFF5' },
  sun: { ink: 'sunInk', ground: '#FFE6C4' },
  rose: { ink: 'roseInk', ground: '#FBDDE6' },
  leaf: { ink: 'leafInk', ground: '#DCEFD5' },
  plum: { ink: 'plumInk', ground: '#E7DFF7' },
  sky: { ink: 'skyInk', ground: '#D9E6FB' },
};
