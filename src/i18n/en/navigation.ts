export const navigation = {
  tabs: {
    Home: 'Home',
    Permits: 'Permits',
    Scan: 'Scan',
    Plant: 'Plant',
    More: 'More',
  },
  crash: {
    title: 'Hasp has stopped',
    message:
      'It cannot show live status or alarms until you restart it. Locks and tests that you recorded are saved.',
    restart: 'Restart Hasp',
  },
} as const;
