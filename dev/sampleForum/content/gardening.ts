import type { SampleCommunity } from '../types';

export const GARDENING_COMMUNITY: SampleCommunity = {
  displayName: 'gardening',
  title: 'Gardening',
  description: 'Allotments, borders and windowsills. Share what grew and what the slugs got.',
  memberCount: 1_342_760,
  icon: 'icon-gardening.webp',
  posts: [
    {
      id: 'gar001',
      title: 'Seven kinds of tomato from one very small balcony',
      author: 'third_floor_farm',
      score: 8460,
      ageHours: 7,
      flair: 'Harvest',
      attachment: { kind: 'image', fileName: 'tomatoes.webp' },
      comments: [
        {
          author: 'allotment_al',
          score: 612,
          body: 'Beautiful. And at only about nine pounds a tomato.',
          replies: [
            { author: 'third_floor_farm', score: 480, body: "We don't do that sum in this house." },
          ],
        },
        {
          author: 'seed_tin_sue',
          score: 174,
          body: 'How do you know when the green ones are ripe?',
          replies: [
            {
              author: 'third_floor_farm',
              score: 169,
              body: "They give a little when squeezed. The pigeons haven't worked that out, which is the main attraction.",
            },
          ],
        },
      ],
    },
    {
      id: 'gar002',
      title: 'This carrot came out of the ground with no trousers on',
      author: 'allotment_al',
      score: 5870,
      ageHours: 8.5,
      isNsfw: true,
      attachment: { kind: 'image', fileName: 'carrot.webp' },
      comments: [
        {
          author: 'seed_tin_sue',
          score: 530,
          body: 'Thank you for the warning. I was on the bus.',
        },
        {
          author: 'compost_mentis',
          score: 262,
          body: 'They fork when the root meets a stone or fresh manure. Crossing the legs is its own idea.',
        },
        {
          author: 'third_floor_farm',
          score: 118,
          body: 'Please enter it in the village show.',
          replies: [{ author: 'allotment_al', score: 205, body: 'Not after the parsnip.' }],
        },
      ],
    },
    {
      id: 'gar003',
      title: 'I planted 300 bulbs in November and forgot about them. Past me is a genius',
      author: 'seed_tin_sue',
      score: 26_340,
      ageHours: 130,
      attachment: { kind: 'image', fileName: 'tulips.webp' },
      comments: [
        {
          author: 'compost_mentis',
          score: 1420,
          body: 'Bulbs are the only way to send yourself a present and still be surprised.',
        },
        {
          author: 'hedgerow_hal',
          score: 488,
          body: 'How did you keep the squirrels off?',
          replies: [{ author: 'seed_tin_sue', score: 730, body: 'I planted 500.' }],
        },
      ],
    },
    {
      id: 'gar004',
      title: 'I stopped mowing half of the lawn. Here is what turned up in one summer',
      author: 'hedgerow_hal',
      score: 3040,
      ageHours: 15,
      flair: 'Wildlife',
      selfText: `I sowed nothing. It was all there already, being beheaded every Sunday.

- **May:** daisies, speedwell and one cowslip
- **June:** clover, self-heal and oxeye daisies
- **July:** grasshoppers, six kinds of butterfly and a bee orchid

The trick is to mow a neat path through the middle. Without it the neighbours see neglect, and with it they see a meadow.`,
      comments: [
        {
          author: 'fern_botanist',
          score: 266,
          body: 'That orchid may have been waiting there as a flat rosette for years.',
        },
        {
          author: 'compost_mentis',
          score: 131,
          body: 'Cut it in late summer and rake everything off. The poorer the soil, the more flowers you get.',
        },
        {
          author: 'apis_and_co',
          score: 70,
          body: 'On behalf of the bumblebees, thank you for the clover.',
        },
      ],
    },
    {
      id: 'gar005',
      title: 'A reason to leave a gap in your hedge: the bees will tell each other about it',
      author: 'compost_mentis',
      score: 1130,
      ageHours: 5,
      attachment: { kind: 'crosspost', sourcePostId: 'sci003' },
      comments: [
        {
          author: 'hedgerow_hal',
          score: 84,
          body: 'Make it 13 cm wide at ground level and the hedgehogs can use it too.',
        },
        {
          author: 'allotment_al',
          score: 61,
          body: 'I believe that the slugs have a similar arrangement.',
        },
        { author: 'seed_tin_sue', score: 26, body: 'At last, a scientific defence of my pruning.' },
      ],
    },
    {
      id: 'gar006',
      title: 'I planted mint straight into the border. How bad is it?',
      author: 'new_to_mud',
      score: 187,
      ageHours: 0.5,
      flair: 'Question',
      selfText:
        'It was only a small pot. My neighbour looked over the fence, said "oh dear" and went indoors.',
      comments: [
        { author: 'allotment_al', score: 103, body: 'Congratulations on your mint farm.' },
        {
          author: 'compost_mentis',
          score: 64,
          body: 'If it was this week, lift it with a good spadeful of soil and keep it in a pot on the paving. Get every white root.',
          replies: [
            {
              author: 'new_to_mud',
              score: 47,
              body: 'It was last April.',
              replies: [{ author: 'compost_mentis', score: 72, body: 'Oh dear.' }],
            },
          ],
        },
      ],
    },
    {
      id: 'gar007',
      title: 'The seed swap is open: post what you have and what you would like',
      author: 'potting_shed_mod',
      score: 230,
      ageHours: 200,
      isPinned: true,
      selfText:
        'Swaps only, with no selling. Label each packet with the variety and the year, and post only within your own country.',
      comments: [
        {
          author: 'seed_tin_sue',
          score: 31,
          body: 'Have: sweet peas, foxgloves and a runner bean that my family has grown since 1962. Would like: any dark sunflower.',
        },
        {
          author: 'third_floor_farm',
          score: 22,
          body: 'Have: seven tomatoes. Would like: an eighth.',
        },
        { author: 'new_to_mud', score: 40, body: 'Have: mint.' },
      ],
    },
  ],
};
