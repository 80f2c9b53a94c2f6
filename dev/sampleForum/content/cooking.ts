import type { SampleCommunity } from '../types';

export const COOKING_COMMUNITY: SampleCommunity = {
  displayName: 'Cooking',
  title: 'Home cooking',
  description: 'Recipes, technique and honest reports of what happened to dinner.',
  memberCount: 1_893_215,
  icon: 'icon-cooking.webp',
  posts: [
    {
      id: 'cok001',
      title: 'Shakshuka for one, eaten straight from the pan, as is correct',
      author: 'cumin_get_it',
      score: 9980,
      ageHours: 5,
      attachment: { kind: 'image', fileName: 'shakshuka.webp' },
      selfText:
        'Soften an onion and a red pepper, add garlic, cumin and smoked paprika, then simmer with a tin of tomatoes until a spoon leaves a trail. Crack in the eggs, cover, and take it off the heat **before** they look ready.',
      comments: [
        {
          author: 'mise_en_mess',
          score: 640,
          body: 'Four eggs, "for one". I respect you enormously.',
        },
        {
          author: 'low_and_slow',
          score: 255,
          body: 'My yolks always set before the whites. What am I doing wrong?',
          replies: [
            {
              author: 'cumin_get_it',
              score: 298,
              body: 'Drag a fork through the whites so that they run into the sauce. Thinner whites cook faster.',
            },
          ],
        },
        {
          author: 'crumb_shot',
          score: 97,
          body: "The bread is the cutlery, so that's no washing-up at all.",
        },
      ],
    },
    {
      id: 'cok002',
      title: 'Attempt number nine at my gran’s lemon tart. She has finally said “not bad”',
      author: 'crumb_shot',
      score: 7215,
      ageHours: 12,
      attachment: { kind: 'image', fileName: 'lemon-tart.webp' },
      comments: [
        {
          author: 'low_and_slow',
          score: 588,
          body: "From a gran, that's two stars and a book deal.",
        },
        {
          author: 'mise_en_mess',
          score: 230,
          body: 'What changed between eight and nine?',
          replies: [
            {
              author: 'crumb_shot',
              score: 415,
              body: 'I watched her make it. The "spoonful" of zest in her recipe is measured with a serving spoon.',
            },
          ],
        },
      ],
    },
    {
      id: 'cok003',
      title: 'Onions take 45 minutes to caramelise. We tested every shortcut to be sure',
      author: 'low_and_slow',
      score: 4630,
      ageHours: 10,
      flair: 'Technique',
      attachment: {
        kind: 'link',
        domain: 'saltcellar.example',
        path: '/technique/caramelised-onions',
        headline: 'There is no such thing as a ten-minute caramelised onion',
        byline: 'Noor Halloran-Day',
        article: `Recipes have been lying about onions for as long as there have been recipes. Cook until deeply caramelised, they say, about ten minutes. We sliced eighteen kilos of them to find out whether any method could keep that promise, and none could.

The obstacle is water. An onion is nearly nine tenths water, and until most of that has boiled away the pan cannot get hot enough for browning to begin in earnest. Our reference batch, cooked in butter over a medium-low flame, took 48 minutes to turn the colour of a conker.

High heat was the worst of the shortcuts. After twelve minutes the onions were black at the edges and crunchy in the middle. They would be welcome on a hot dog, but nobody mistook them for the real thing. Adding sugar saved no time, and made onions that tasted of sugar.

A pinch of bicarbonate of soda looked like a miracle, producing a deep brown in a quarter of an hour. Unfortunately it also dissolves the walls of the cells. The result was a sort of onion paste with a soapy finish, and our tasters placed it last but one.

Only one trick helped. Start the onions with a splash of water under a lid, on a high flame, so that they steam and collapse in ten minutes. Then take off the lid, lower the heat and add a spoonful of water whenever the pan begins to catch. This batch took 32 minutes, and half of the panel could not tell it from the reference.

The better answer is to stop making them in small amounts. Two kilos take hardly longer than two onions, and they freeze perfectly in an ice-cube tray. Give up one Sunday afternoon, and for the next three months you really can have caramelised onions in ten minutes.`,
      },
      comments: [
        {
          author: 'cumin_get_it',
          score: 420,
          body: 'Next, please investigate "one clove of garlic".',
        },
        {
          author: 'mise_en_mess',
          score: 187,
          body: 'Label the ice-cube tray. I say this as someone who has served a memorable gin and tonic.',
        },
        {
          author: 'crumb_shot',
          score: 74,
          body: 'A slow cooker does it overnight. Put it in the shed unless you want to dream about soup.',
        },
      ],
    },
    {
      id: 'cok004',
      title: 'What is the smallest change that most improved your cooking?',
      author: 'mise_en_mess',
      score: 2380,
      ageHours: 8,
      flair: 'Discussion',
      selfText:
        "Mine: when something tastes flat and more salt doesn't help, it needs acid. I have been finishing soup with a teaspoon of vinegar for a year, and people think that I took a course.",
      comments: [
        {
          author: 'low_and_slow',
          score: 510,
          body: "Leaving things alone. It can't brown if you keep moving it.",
        },
        {
          author: 'crumb_shot',
          score: 342,
          body: 'Reading the recipe to the end first. No more meeting "chill overnight" at six o\'clock.',
        },
        { author: 'cumin_get_it', score: 201, body: 'A damp cloth under the chopping board.' },
        {
          author: 'allotment_al',
          score: 88,
          body: 'Warm plates. My mother was right and I never told her.',
        },
      ],
    },
    {
      id: 'cok005',
      title: 'Settle a family argument: what goes on a scone first?',
      author: 'crumb_shot',
      score: 1560,
      ageHours: 60,
      selfText: 'Two branches of my family have not had tea together since 2019.',
      attachment: {
        kind: 'poll',
        remainingHours: -12,
        options: [
          { text: 'Jam, then cream', voteCount: 4218 },
          { text: 'Cream, then jam', voteCount: 3907 },
          { text: 'Butter, and leave me out of it', voteCount: 655 },
        ],
      },
      comments: [
        {
          author: 'low_and_slow',
          score: 231,
          body: "Whichever is stiffer goes underneath. It's an engineering question.",
        },
        {
          author: 'mise_en_mess',
          score: 164,
          body: 'Do one half each way, sandwich them and offend everybody.',
        },
        { author: 'cumin_get_it', score: 90, body: "Now ask them how it's pronounced." },
      ],
    },
    {
      id: 'cok006',
      title: 'If your neighbour grows these, be very nice to your neighbour',
      author: 'cumin_get_it',
      score: 890,
      ageHours: 6,
      attachment: { kind: 'crosspost', sourcePostId: 'gar001' },
      comments: [
        {
          author: 'low_and_slow',
          score: 72,
          body: 'Slice, salt, wait ten minutes, add oil. Anything more is vandalism.',
        },
        { author: 'crumb_shot', score: 39, body: 'And keep them out of the fridge.' },
        {
          author: 'mise_en_mess',
          score: 21,
          body: "The juice left on the plate is the cook's wages.",
        },
      ],
    },
    {
      id: 'cok007',
      title: 'Guests arrive in an hour and I have salted the stew twice. Help',
      author: 'panic_whisk',
      score: 58,
      ageHours: 0.25,
      flair: 'Help',
      selfText: 'I have already put a potato in it, because the internet told me to.',
      comments: [
        {
          author: 'low_and_slow',
          score: 41,
          body: 'You now have a salty potato. Ladle out half of the liquid, replace it with water and a tin of tomatoes, and serve it on unsalted mash.',
          replies: [
            {
              author: 'panic_whisk',
              score: 22,
              body: 'It worked. There is now enough for fourteen, but it worked.',
            },
          ],
        },
        {
          author: 'cumin_get_it',
          score: 13,
          body: "Freeze what you ladled out. That's next week's gravy.",
        },
      ],
    },
  ],
};
