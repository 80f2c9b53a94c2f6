import type { SampleCommunity } from '../types';

export const SPACE_COMMUNITY: SampleCommunity = {
  displayName: 'space',
  title: 'Space and astronomy',
  description: 'Missions, discoveries and what you can see from your own back garden.',
  memberCount: 2_231_778,
  icon: 'icon-space.webp',
  posts: [
    {
      id: 'spc001',
      title: 'I saw Saturn through a telescope for the first time and had to go home and paint it',
      author: 'gouache_galaxy',
      score: 17_020,
      ageHours: 4,
      attachment: { kind: 'image', fileName: 'saturn.webp' },
      comments: [
        {
          author: 'dobsonian_dot',
          score: 1504,
          body: 'I have run public viewing nights for years. Everyone says the same thing at their first Saturn: "That\'s a sticker."',
          replies: [
            {
              author: 'gouache_galaxy',
              score: 802,
              body: 'I walked round and looked down the front of the tube.',
            },
          ],
        },
        {
          author: 'kepler_fan',
          score: 433,
          body: 'You even put in the Cassini Division. That thin dark line is about 4,800 km wide.',
        },
        {
          author: 'redshift_ray',
          score: 190,
          body: 'And in most places the rings are only about ten metres thick. To scale, your paint is far too deep.',
        },
      ],
    },
    {
      id: 'spc002',
      title:
        'A retired teacher has discovered a comet, and it may be visible to the naked eye by April',
      author: 'kepler_fan',
      score: 8790,
      ageHours: 6.5,
      flair: 'Discovery',
      attachment: {
        kind: 'link',
        domain: 'parallax.example',
        path: '/comets/teacher-finds-comet',
        preview: 'observatory-comet.webp',
        headline: 'Nineteen years of looking, and one faint smudge',
        byline: 'Anselm Okoro-Brandt',
        article: `A retired geography teacher has discovered a comet from a hilltop observatory that she built with her former pupils. Winifred Askerby noticed a faint smudge on three photographs taken just before dawn, and saw that it had moved between them. Observers in two other countries confirmed it the following night.

Amateur discoveries have become rare, because automated surveys now scan most of the sky every few days. Those telescopes cannot point close to the Sun, however, and Mrs Askerby has spent nineteen years searching the narrow band of twilight that they miss. Her log records 2,306 mornings without a result.

The comet is at present beyond the orbit of Mars. Early calculations suggest that it last visited the inner Solar System about 11,000 years ago, and that it will pass the Sun in April at roughly the distance of Mercury. It poses no danger to the Earth.

That earlier visit is encouraging. Comets arriving for the first time often brighten early and then fade, as a thin coat of frost boils away. One that has already survived a close pass tends to behave more predictably, and this one could become as bright as the stars of the Plough.

Astronomers are careful to promise nothing. The nucleus is thought to be only two kilometres wide, and it may break apart in the heat. The outlook should be much clearer by the middle of March.

If it holds together, the best view will come in the last ten days of April, low in the north-west about an hour after sunset. Binoculars will show the tail better than a telescope, and a dark horizon will matter more than either.

By convention the comet will carry its discoverer's name. Mrs Askerby says that she is delighted, and that she was back at the telescope the next morning, since it was clear.`,
      },
      comments: [
        {
          author: 'dobsonian_dot',
          score: 760,
          body: "2,306 mornings of nothing, and she went out for the 2,307th. That's the whole of science.",
        },
        {
          author: 'redshift_ray',
          score: 322,
          body: 'I have been promised the comet of the century four times. I am ready to be hurt again.',
        },
        {
          author: 'cloud_magnet',
          score: 148,
          body: 'I have booked that week off, so I apologise in advance for the weather.',
        },
      ],
    },
    {
      id: 'spc003',
      title: 'The aurora over Glen Ardle at 1 am. It lasted eleven minutes',
      author: 'cloud_magnet',
      score: 10_460,
      ageHours: 11,
      attachment: { kind: 'image', fileName: 'aurora.webp' },
      comments: [
        {
          author: 'gouache_galaxy',
          score: 540,
          body: 'Was it that green to the eye?',
          replies: [
            {
              author: 'cloud_magnet',
              score: 488,
              body: "Pale grey at first, then properly green for about two minutes. What a picture can't show is how fast it moves.",
            },
          ],
        },
        {
          author: 'kepler_fan',
          score: 176,
          body: 'The green is oxygen, a little over 100 km up. You are looking at the edge of space, lit like a shop sign.',
        },
      ],
    },
    {
      id: 'spc004',
      title: 'A whole lunar month in four seconds',
      author: 'dobsonian_dot',
      score: 4215,
      ageHours: 13,
      attachment: { kind: 'image', fileName: 'moon-phases.gif' },
      comments: [
        {
          author: 'redshift_ray',
          score: 260,
          body: 'Tip for new telescope owners: the full Moon is the dullest. Look along the shadow line, where the craters stand out.',
        },
        {
          author: 'curious_curlew',
          score: 81,
          body: "So the dark part isn't the Earth's shadow?",
          replies: [
            {
              author: 'dobsonian_dot',
              score: 119,
              body: "No, it's just night there. The Earth's shadow only touches it during an eclipse.",
            },
          ],
        },
      ],
    },
    {
      id: 'spc005',
      title: 'If the Sun were a grapefruit, how far away would everything be? I paced it out',
      author: 'redshift_ray',
      score: 3120,
      ageHours: 17,
      selfText: `I took my niece's class to the playing field with a 14 cm grapefruit.

| Body | Size | Distance |
|:--|:--|--:|
| Earth | Poppy seed | 15 m |
| Mars | Grain of sand | 23 m |
| Jupiter | Blueberry | 78 m |
| Neptune | Peppercorn | 450 m |
| Nearest star | Cherry | 4,000 km |

We did not get permission slips for the last one.`,
      comments: [
        {
          author: 'chalk_dust',
          score: 244,
          body: 'At that scale light travels at 3 cm a second. Have one child be a sunbeam and you get eight minutes of peace.',
        },
        {
          author: 'kepler_fan',
          score: 102,
          body: 'And the farthest that any human has been is about 4 cm from the poppy seed.',
        },
        { author: 'cloud_magnet', score: 40, body: 'Well named, space.' },
      ],
    },
    {
      id: 'spc006',
      title: 'Read this before you buy your first telescope',
      author: 'dobsonian_dot',
      score: 965,
      ageHours: 1500,
      isPinned: true,
      flair: 'Guide',
      selfText: `**Start with binoculars.** A 10×50 pair shows the moons of Jupiter and the Andromeda Galaxy.

When you want more, choose by aperture and ignore the magnification on the box. A 150 mm reflector on a plain wooden mount will last a lifetime. Best of all, visit your local club and look through everyone else's first.`,
      comments: [
        {
          author: 'redshift_ray',
          score: 88,
          body: 'Also check that you can lift it. The best telescope is the one you can be bothered to carry outside.',
        },
        {
          author: 'cloud_magnet',
          score: 67,
          body: 'Every new telescope comes with three free weeks of cloud.',
        },
        {
          author: 'gouache_galaxy',
          score: 25,
          body: 'I took the club advice and can confirm that they also have biscuits.',
        },
      ],
    },
    {
      id: 'spc007',
      title:
        'What was the bright, steady light that crossed the sky just now and faded out overhead?',
      author: 'back_step_bea',
      score: 73,
      ageHours: 0.3,
      flair: 'Question',
      selfText:
        'It came from the west, brighter than any star, with no flashing and no sound. After about three minutes it turned orange and vanished.',
      comments: [
        {
          author: 'kepler_fan',
          score: 49,
          body: "The space station. It faded as it flew into the Earth's shadow, and the orange was its sunset.",
          replies: [
            {
              author: 'back_step_bea',
              score: 30,
              body: "There were *people* on that? I'm glad I waved.",
            },
          ],
        },
        {
          author: 'dobsonian_dot',
          score: 14,
          body: 'Everybody waves. It goes round every 93 minutes, so try again tomorrow.',
        },
      ],
    },
  ],
};
