/** The colours of the moon, and of night and the best window on a tide curve. */
export const SKY_COLORS = {
  light: {
    moonLit: '#FFF4CC',
    moonShadow: '#34495E',
    moonEdge: '#34495E',
    night: 'rgba(2, 62, 102, 0.11)',
    window: 'rgba(47, 163, 82, 0.26)',
  },
  dark: {
    moonLit: '#FFF4CC',
    moonShadow: '#0E161F',
    moonEdge: '#7F91A5',
    night: 'rgba(0, 0, 0, 0.34)',
    window: 'rgba(94, 214, 130, 0.28)',
  },
};
