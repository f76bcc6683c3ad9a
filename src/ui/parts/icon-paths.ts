const CIRCLE = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18z';

/** Strokes on a 24-unit square. */
export const ICON_PATHS = {
  alert: `${CIRCLE}M12 7.5v5.5M12 16.4v.1`,
  bell: 'M5 17h14l-1.7-2.6V10a5.3 5.3 0 0 0-10.6 0v4.4zM10.3 20h3.4',
  calendar: 'M4.5 6.5h15v13h-15zM4.5 10.5h15M8.5 4v4M15.5 4v4',
  chart: 'M6 19v-6M12 19V5M18 19v-9',
  check: 'M5.5 12.5l4.3 4.3 8.7-9.3',
  'chevron-down': 'M6.5 9.5l5.5 5.5 5.5-5.5',
  'chevron-left': 'M14.5 5.5L8 12l6.5 6.5',
  'chevron-right': 'M9.5 6.5l5.5 5.5-5.5 5.5',
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  lock: 'M6 11h12v9H6zM8.5 11V8a3.5 3.5 0 0 1 7 0v3',
  minus: 'M5.5 12h13',
  more: 'M5 11a1 1 0 1 0 .1 0zM12 11a1 1 0 1 0 .1 0zM19 11a1 1 0 1 0 .1 0z',
  pencil: 'M4.5 19.5l1-4.2L16 4.8l3.2 3.2L8.7 18.5zM13.8 7l3.2 3.2',
  person: 'M12 5a3.3 3.3 0 1 0 .1 0zM5.5 19.5c.6-3 3-4.7 6.5-4.7s5.9 1.7 6.5 4.7',
  plus: 'M12 5.5v13M5.5 12h13',
  repeat:
    'M4 11.5V10a3 3 0 0 1 3-3h12.5M16.5 3.8L19.7 7l-3.2 3.2M20 12.5V14a3 3 0 0 1-3 3H4.5M7.5 13.8L4.3 17l3.2 3.2',
  send: 'M20 4L4 10.5l6.5 3 3 6.5zM10.5 13.5L20 4',
  settings:
    'M4 8h8M17 8h3M4 16h3M12 16h8M14.5 5.5a2.5 2.5 0 1 0 .1 0zM9.5 13.5a2.5 2.5 0 1 0 .1 0z',
  share: 'M12 15V4M8 7.5L12 3.5l4 4M6 11.5V20h12v-8.5',
  skip: 'M6 6l8.5 6L6 18zM18 6v12',
  suitcase: 'M4 8h16v11.5H4zM9 8V5h6v3M8 8v11.5M16 8v11.5',
  trash: 'M4.5 7h15M9.5 7V4.5h5V7M6.5 7l.8 13h9.4l.8-13',
  undo: 'M5 9h9.5a5 5 0 0 1 0 10H9M8.5 5L4.5 9l4 4',
  up: 'M12 19V5.5M6.5 11L12 5.5l5.5 5.5',
};

export type IconName = keyof typeof ICON_PATHS;
