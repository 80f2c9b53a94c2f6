import type { SampleCommunity } from '../types';

export const HIKING_COMMUNITY: SampleCommunity = {
  displayName: 'hiking',
  title: 'Hiking and hillwalking',
  description: 'Trip reports, routes and advice for anyone who walks uphill for fun.',
  memberCount: 1_184_906,
  icon: 'icon-hiking.webp',
  posts: [
    {
      id: 'hik001',
      title:
        'Three days alone on the Ardle Ridge. It rained for two of them and I would go back tomorrow',
      author: 'cairn_and_able',
      score: 14_105,
      ageHours: 2,
      flair: 'Trip report',
      attachment: {
        kind: 'gallery',
        items: [
          {
            fileName: 'ridge-sunrise.webp',
            caption: 'Sunrise from the east top, ten minutes after the rain stopped.',
          },
          {
            fileName: 'mountain-lake.webp',
            caption: 'Loch Sallow. I swam for about four seconds.',
          },
          { fileName: 'night-camp.webp', caption: 'Last camp, with the whole sky to myself.' },
          { fileName: 'autumn-wood.webp', caption: 'The way down through the birches.' },
        ],
      },
      comments: [
        {
          author: 'bog_trotter',
          score: 1190,
          body: "One good morning wipes out two days of rain. It's a fault in human memory and the whole hobby depends on it.",
        },
        {
          author: 'first_boots',
          score: 486,
          body: 'Would this be a sensible first overnight trip?',
          replies: [
            {
              author: 'cairn_and_able',
              score: 530,
              body: "Not the whole ridge: it's 46 km with no easy way off the middle. Walk in to the loch, camp and walk out. You get the second picture for a fifth of the effort.",
            },
          ],
        },
        {
          author: 'contour_lines',
          score: 204,
          body: 'Is the spring below the east top still running?',
          replies: [
            {
              author: 'cairn_and_able',
              score: 311,
              body: 'Everything was running. The path was running.',
            },
          ],
        },
      ],
    },
    {
      id: 'hik002',
      title: 'What twenty years in mountain rescue taught me about turning back',
      author: 'team_leader_jo',
      score: 7480,
      ageHours: 9,
      flair: 'Advice',
      selfText: `I handed in my radio last week after about six hundred call-outs. People expect stories about flip-flops on the summit, and I have a few, but most of those we brought down were sensible and well equipped. They had made four or five small decisions that each seemed fine.

## The pattern

They set off an hour late. They had driven a long way, so they kept to the original route. The cloud came down, but the top was *so close*. Somebody was cold and didn't want to be the one to say so. Then it was dark, and the phone that held the map was on four per cent.

## What I do myself

1. **Choose a turn-round time at the car**, and say it aloud. You are cleverer in the car park than you will be at any point afterwards.
2. **Count the surprises.** A late start is one. A forgotten glove is two. At three I go home, however small they are.
3. **Ask the quietest person how they are.** Then ask again, because the first answer is always "fine".
4. **Have a second walk that you want to do.** It's much easier to give up a summit for a waterfall than for nothing.
5. **Pack for sitting still.** Walking keeps you warm. A turned ankle means three hours on wet ground, even if we are quick.

## If it goes wrong

Call early. Nobody on any team has ever been cross about a call at three in the afternoon that turned out to be nothing. The hard nights were the ones where somebody waited until ten because they were embarrassed.

I have turned back on my local hill eleven times. I looked out of the window this morning, and it is still there.`,
      comments: [
        {
          author: 'bog_trotter',
          score: 820,
          body: '"You are cleverer in the car park" is going on the lid of my rucksack.',
        },
        {
          author: 'first_boots',
          score: 277,
          body: 'What is the one thing you wish everybody carried?',
          replies: [
            {
              author: 'team_leader_jo',
              score: 405,
              body: 'A head torch. A good quarter of our jobs were healthy people who had run out of daylight.',
            },
          ],
        },
        {
          author: 'contour_lines',
          score: 168,
          body: 'A team like yours carried my dad off in 2014. He is 79 now and still walking. Thank you.',
        },
      ],
    },
    {
      id: 'hik003',
      title: 'The Merrow coast path is finally complete: 212 miles without touching a road',
      author: 'contour_lines',
      score: 2630,
      ageHours: 12,
      attachment: {
        kind: 'link',
        domain: 'waymark.example',
        path: '/routes/merrow-coast-path',
        preview: 'lighthouse.webp',
        headline: 'The last mile of the Merrow coast path opens',
        byline: 'Freya Dunmarrow',
        article: `A wooden footbridge below Gannet Point lighthouse has closed the last gap in the Merrow coast path, twenty-six years after the first section opened. Walkers can now follow the shore for 212 miles without setting foot on a road.

The route took agreements with 340 landowners and climbs a total of 9,000 metres, most of it in short, steep flights of steps. Most people will need about sixteen days. A bus meets the path at eleven points, so that it can also be walked in weekends.

The wardens recommend going from south to north, with the wind behind you. Two beach crossings are covered at high water, and tide tables are posted at both ends of each. The northern forty miles have no shop at all, so carry three days of food.`,
      },
      comments: [
        {
          author: 'bog_trotter',
          score: 214,
          body: 'Never trust a coast path. It looks flat on the map, and then you climb out of forty separate coves.',
        },
        {
          author: 'first_boots',
          score: 66,
          body: 'Which weekend would you do first?',
          replies: [
            {
              author: 'contour_lines',
              score: 71,
              body: 'Port Merrow to the lighthouse. Seals, puffins in June and a bus back.',
            },
          ],
        },
      ],
    },
    {
      id: 'hik004',
      title: 'Boots or trail shoes? The results of our yearly argument',
      author: 'bog_trotter',
      score: 1322,
      ageHours: 110,
      selfText: 'Voting has closed. As usual, nobody has changed their mind.',
      attachment: {
        kind: 'poll',
        remainingHours: -38,
        options: [
          { text: 'Boots', voteCount: 2841 },
          { text: 'Trail shoes', voteCount: 3317 },
          { text: 'Depends on the season', voteCount: 2096 },
          { text: 'Wellingtons, and I am not sorry', voteCount: 402 },
        ],
      },
      comments: [
        {
          author: 'cairn_and_able',
          score: 140,
          body: 'Boots keep the water out for two hours and then keep it in for two days.',
        },
        {
          author: 'team_leader_jo',
          score: 118,
          body: 'Whichever fits. I never once rescued somebody from the wrong side of this poll.',
        },
        {
          author: 'hedgerow_hal',
          score: 75,
          body: 'The shepherd who overtakes you all is wearing option four.',
        },
      ],
    },
    {
      id: 'hik005',
      title: 'Worth carrying a tripod up a hill for: last night’s aurora over Glen Ardle',
      author: 'contour_lines',
      score: 1905,
      ageHours: 7,
      attachment: { kind: 'crosspost', sourcePostId: 'spc003' },
      comments: [
        {
          author: 'cairn_and_able',
          score: 130,
          body: 'I was camped two miles from here and slept through all of it.',
        },
        {
          author: 'first_boots',
          score: 42,
          body: 'How cold does it get, standing about up there at night?',
          replies: [
            {
              author: 'team_leader_jo',
              score: 57,
              body: 'Minus six last night. Take one more layer than seems ridiculous.',
            },
          ],
        },
      ],
    },
    {
      id: 'hik006',
      title: 'I am 58 and I have just climbed my first hill',
      author: 'first_boots',
      score: 318,
      ageHours: 0.6,
      selfText:
        "It is 412 metres high and I was overtaken by a toddler. A year ago I couldn't manage the stairs at work. I ate a squashed cheese sandwich at the top and it was the finest meal of my life.",
      comments: [
        {
          author: 'team_leader_jo',
          score: 96,
          body: 'The view is the same however long it took. Congratulations.',
        },
        {
          author: 'bog_trotter',
          score: 54,
          body: 'Toddlers have an unfair power-to-weight ratio, and they get carried down.',
        },
        {
          author: 'cairn_and_able',
          score: 27,
          body: 'Did you look across at another hill and think "hmm"? If so, I\'m afraid it\'s permanent.',
        },
      ],
    },
    {
      id: 'hik007',
      title: 'How do you dry socks in a tent?',
      author: 'damp_dave',
      score: 207,
      ageHours: 20,
      flair: 'Question',
      selfText:
        'Day four of six. I have tried hanging them up, sleeping on them and speaking to them firmly.',
      comments: [
        {
          author: 'bog_trotter',
          score: 112,
          body: "You don't. Keep one dry pair for sleeping, and put the wet ones back on each morning with a short scream.",
        },
        {
          author: 'contour_lines',
          score: 48,
          body: 'Wring them out, fill a bottle with hot water and pull a sock over each end.',
          replies: [
            {
              author: 'damp_dave',
              score: 36,
              body: "They are now wet and warm, which I'm counting as progress.",
            },
          ],
        },
      ],
    },
  ],
};
