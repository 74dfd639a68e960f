export const battle = {
  opening: 'A wild {{wild}} is up early',
  advice: 'Tap the move that beats {{element}}.',
  beats: 'beats {{element}}',
  hit: {
    strong: 'A mighty hit for {{damage}}!',
    plain: 'A fair hit for {{damage}}',
    weak: 'A feeble hit for {{damage}}',
  },
  reply: '{{wild}}’s {{move}} hits for {{damage}}.',
  won: 'You win!',
  wonDetail: '{{wild}} curls up for a nap.',
  lost: '{{lead}} dozed off',
  lostDetail: 'No harm done. Here comes another go.',
  rematch: 'Both are fresh again',
  level: 'Lv {{level}}',
  fighter: {
    lead: 'Your {{name}}, level {{level}}, {{element}}',
    wild: 'Wild {{name}}, level {{level}}, {{element}}',
  },
  hitPoints: '{{hp}} of {{maxHp}} hit points',
  standing: '{{name}} has {{hp}} left.',
} as const;
