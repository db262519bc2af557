export const boards = {
  games: {
    checkers: 'Checkers',
    othello: 'Othello',
    gomoku: 'Gomoku',
    tic_tac_toe: 'Tic-tac-toe',
    connect_four: 'Connect four',
    dots_and_boxes: 'Dots and boxes',
    mancala: 'Mancala',
    battleship: 'Battleship',
    nine_mens_morris: 'Nine men’s morris',
    chinese_chess: 'Chinese chess',
  },
  variants: { english: 'English checkers', thai: 'Thai checkers' },
  sides: {
    black: 'Black',
    white: 'White',
    red: 'Red',
    yellow: 'Yellow',
    blue: 'Blue',
    orange: 'Orange',
    x: 'X',
    o: 'O',
  },
  pieces: {
    man: 'man',
    king: 'king',
    general: 'general',
    advisor: 'advisor',
    elephant: 'elephant',
    horse: 'horse',
    chariot: 'chariot',
    cannon: 'cannon',
    soldier: 'soldier',
  },
  cells: {
    empty: 'empty',
    piece: '{{side}} {{piece}}',
    column: 'Column {{number}}',
    edge: 'Line {{name}}',
    pit: '{{side}} pit {{number}}',
    store: '{{side}} store',
    seeds_one: '{{count}} seed',
    seeds_other: '{{count}} seeds',
  },
  marks: {
    selected: 'selected',
    lastMove: 'last move',
    winning: 'winning line',
    check: 'in check',
  },
  sea: {
    ownFleet: 'Your fleet',
    opponentFleet: 'Their fleet',
    fleet: '{{side}} fleet',
    water: 'Not fired at',
    ship: 'Ship',
    miss: 'Miss',
    hit: 'Hit',
    sunk: 'Sunk',
  },
  actions: {
    pass: 'Pass',
    shuffle: 'Shuffle',
    ready: 'Ready',
    place: 'Place',
    move: 'Confirm move',
    fire: 'Fire',
  },
  arrows: { left: 'Aim left', up: 'Aim up', down: 'Aim down', right: 'Aim right' },
  reserve: '{{side}}: {{total}} left to place',
  removeMan: 'Three in a row! Take a piece.',
  reasons: {
    resignation: 'By resignation',
    line: 'A line was completed',
    board_full: 'The board is full',
    score: 'On the final score',
    no_pieces: 'Every piece was captured',
    too_few_pieces: 'Only two pieces were left',
    no_moves: 'No move was left',
    fleet_sunk: 'The whole fleet was sunk',
    checkmate: 'Checkmate',
    perpetual_check: 'Endless checking loses',
    repetition: 'The same position came up three times',
    move_limit: 'Too many moves without a capture',
  },
  rules: {
    checkers: {
      english:
        'Take all their pieces, or leave them with no move.\nEach side has 12 men, which move one square diagonally forward. Jump over a piece to take it. You must jump when you can, and keep jumping: tap each square you land on.\nA man that reaches the far row becomes a king, which can also go backward.\nIt is a draw after 40 moves each with no capture and no man moved.',
      thai: 'Take all their pieces, or leave them with no move.\nEach side has 8 men, which move one square diagonally forward. Jump over a piece to take it. You must jump when you can, and keep jumping: tap each square you land on.\nA man that reaches the far row becomes a king. A king slides any distance along a diagonal and lands right behind the piece it takes.\nIt is a draw after 40 moves each with no capture and no man moved.',
    },
    othello:
      'Finish with more discs than your opponent.\nPlace a disc so that a straight line of their discs lies between it and another of yours. Those discs turn to your colour.\nIf you have no move, you pass. The game ends when neither side can move.',
    gomoku:
      'Be first to get five or more stones in a row: across, down or diagonally.\nTap a crossing, adjust with the arrows, then press Place.',
    tic_tac_toe:
      'Be first to get three marks in a row: across, down or diagonally.\nX goes first. A full board with no line is a draw.',
    connect_four:
      'Be first to get four discs in a row: across, down or diagonally.\nTap a column and your disc drops to the lowest free space. A full board with no line is a draw.',
    dots_and_boxes:
      'Close more boxes than your opponent.\nTap between two dots to draw a line. Draw the fourth side of a box to win it and go again.',
    mancala:
      'Collect the most seeds in your store, on your right.\nTap a pit in your row. Its seeds are dropped one by one, anticlockwise, skipping their store.\nIf the last seed lands in your store, go again. If it lands in an empty pit of yours with seeds opposite, you take it and those seeds.\nWhen one row is empty, the other side keeps the seeds left in its row.',
    battleship:
      'Sink all five of their ships, which are 5, 4, 3, 3 and 2 squares long.\nShuffle your fleet until you like it, then press Ready. Ships may touch.\nTap a square and press Fire. You take one shot each in turn, hit or miss.',
    nine_mens_morris:
      'Leave your opponent with two pieces, or with no move.\nTake turns to place nine pieces each, then move them one step along a line. With three left, you can move to any free point.\nThree in a row on a line lets you take one of their pieces. A piece in a row of three is safe while there is another to take.\nIt is a draw when a position comes up three times, or after 50 moves each with no capture.',
    chinese_chess:
      'Checkmate their general, or leave them with no move. Tap a piece, tap its destination, then confirm.\nThe general steps straight and advisors step diagonally, inside the palace. The generals may not face each other on an open line.\nElephants go two points diagonally and cannot cross the river. Horses go one straight, then one diagonally. Both can be blocked.\nChariots go any distance straight. So do cannons, but they capture by jumping exactly one piece. Soldiers step forward, and also sideways once over the river.\nEndless checking loses. It is a draw when a position comes up three times, or after 60 moves each with no capture.',
  },
};
