/** What the screens need to know of each kind of record: its name, its editor, and what deleting it does. */
export const KINDS = {
  catches: {
    noun: 'catch',
    editor: 'CatchEditor',
    param: 'catchId',
    deletion: 'It goes from all your devices, photo and all.',
  },
  trips: {
    noun: 'trip',
    editor: 'TripEditor',
    param: 'tripId',
    deletion: 'Its catches stay in your log.',
  },
  boats: {
    noun: 'boat',
    editor: 'BoatEditor',
    param: 'boatId',
    deletion: 'Its trips stay in your log.',
  },
  gear: {
    noun: 'gear',
    editor: 'GearEditor',
    param: 'gearId',
    deletion: 'The fish it caught stay in your log.',
  },
};

/** Goes to a section of the Log from anywhere. `species` and `spotId` filter the catches. */
export const openLog = (navigation, params) =>
  navigation.navigate('Tabs', { screen: 'Log', params }, { pop: true });
