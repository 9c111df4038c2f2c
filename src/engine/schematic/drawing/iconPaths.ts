export const ICON_SIZE = 24;

/** Stroked outlines on a 24 × 24 grid. Paths, unlike an icon font, print from any PDF renderer. */
export const ICON_PATHS = {
  battery: 'M3 8h18v11H3zM6 8V5h3v3M15 8V5h3v3M6 13.5h4M8 11.5v4M14 13.5h4',
  bolt: 'M13.5 3 6 13.5h5.5l-1 7.5L18 10.5h-5.5z',
  branch: 'M6 4v4l6 6v6M18 4v4l-6 6',
  breaker: 'M3 5h18v14H3zM7 9h3v6H7zM14 9h3v6h-3zM7 11.5h3M14 11.5h3',
  chip: 'M7 7h10v10H7zM10 4v3M14 4v3M10 17v3M14 17v3M4 10h3M4 14h3M17 10h3M17 14h3',
  converter: 'M4 8h15M15 4l4 4-4 4M20 16H5M9 12l-4 4 4 4',
  display: 'M3 5h18v12H3zM8 20h8',
  drop: 'M12 3c3 4 6 7.5 6 11.5a6 6 0 0 1-12 0C6 10.5 9 7 12 3zM12 17.5a3 3 0 0 0 3-3',
  earth: 'M12 4v8M4 12h16M7 16h10M10 20h4',
  fan: 'M12 12c-3-3-3-8 0-8s3 5 0 8c3-3 8-3 8 0s-5 3-8 0c3 3 3 8 0 8s-3-5 0-8c-3 3-8 3-8 0s5-3 8 0z',
  flame: 'M11 3c1 4 7 6 7 12a6 6 0 0 1-12 0c0-2 1-3.5 2-4.5.5 1 1 2 2 2C11 10 10 6 11 3z',
  gauge: 'M5.5 19a9 9 0 1 1 13 0zM12 14l3.5-5M7 12.5h.1M10 8.5h.1',
  grid: 'M4 4h6.5v6.5H4zM13.5 4H20v6.5h-6.5zM4 13.5h6.5V20H4zM13.5 13.5H20V20h-6.5z',
  inlet: 'M9 8V5h11v14H9v-3M3 12h12M12 9l3 3-3 3',
  laptop: 'M5 6h14v10H5zM2.5 19h19',
  light: 'M9 17c0-3-3-4-3-8a6 6 0 0 1 12 0c0 4-3 5-3 8zM10 20.5h4',
  phone: 'M8 3h8a1 1 0 0 1 1 1v16a1 1 0 0 1-1 1H8a1 1 0 0 1-1-1V4a1 1 0 0 1 1-1zM11 18h2',
  plug: 'M9 3v5M15 3v5M6 8h12v3a6 6 0 0 1-12 0zM12 17v4',
  power: 'M12 3v9M7.5 6a8 8 0 1 0 9 0',
  shield: 'M12 3l8 3c0 7-2 12-8 15-6-3-8-8-8-15zM9 11.5l2.2 2.2L15 9.5',
  snowflake: 'M12 3v18M4.2 7.5l15.6 9M19.8 7.5l-15.6 9M9.5 4.5 12 7l2.5-2.5M9.5 19.5 12 17l2.5 2.5',
  socket: 'M4 4h16v16H4zM12 7.5v3M7.5 15h2.5M14 15h2.5',
  sun: 'M8 12a4 4 0 1 0 8 0 4 4 0 1 0-8 0M12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4',
  vehicle: 'M4 12l2-7h12l2 7v5H4zM4 12h16M6 17v2.5M18 17v2.5M7.5 14.5h.1M16.5 14.5h.1',
  warning: 'M12 4l9 16H3zM12 10v4.5M12 17.3v.1',
  wifi: 'M3 9.5a13 13 0 0 1 18 0M6 13a8.5 8.5 0 0 1 12 0M9 16.3a4.3 4.3 0 0 1 6 0M12 19.5h.1',
} as const;

export type SchematicIcon = keyof typeof ICON_PATHS;
