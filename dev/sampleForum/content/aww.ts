import type { SampleCommunity } from '../types';

export const AWW_COMMUNITY: SampleCommunity = {
  displayName: 'aww',
  title: 'Animals being lovely',
  description: 'Cats, dogs, ducklings and anything else that makes you say it out loud.',
  memberCount: 4_105_332,
  icon: 'icon-aww.webp',
  posts: [
    {
      id: 'aww001',
      title: 'Marmalade has supervised this street from the same windowsill for eleven years',
      author: 'toast_and_cat',
      score: 18_230,
      ageHours: 2,
      attachment: { kind: 'image', fileName: 'cat-windowsill.webp' },
      comments: [
        {
          author: 'biscuit_tin',
          score: 2104,
          body: 'And not one crime has gone unobserved. Unreported, yes.',
        },
        {
          author: 'postie_pete',
          score: 1320,
          body: "I deliver on a street with a cat like this. If he isn't in the window I worry all day.",
          replies: [
            {
              author: 'toast_and_cat',
              score: 871,
              body: 'Ours knocked once to ask after him. He was at the vet, and she left a card.',
            },
          ],
        },
        {
          author: 'fern_botanist',
          score: 402,
          body: 'The plant has clearly been moved to make room for him.',
          replies: [
            {
              author: 'toast_and_cat',
              score: 515,
              body: 'The plant is the third to hold that position.',
            },
          ],
        },
      ],
    },
    {
      id: 'aww002',
      title: 'Our three foster kittens had their adoption portraits taken today',
      author: 'spare_room_rescue',
      score: 15_340,
      ageHours: 4,
      attachment: {
        kind: 'gallery',
        items: [
          {
            fileName: 'kitten-pepper.webp',
            caption: 'Pepper. Bold, loud, has been inside the sofa.',
          },
          { fileName: 'kitten-crumpet.gif', caption: 'Crumpet, who blinked in every single shot.' },
          { fileName: null },
          { fileName: 'kitten-domino.webp', caption: 'Domino dressed for the occasion.' },
        ],
      },
      comments: [
        {
          author: 'biscuit_tin',
          score: 1408,
          body: 'A slow blink means that he loves you. Crumpet is simply very sincere.',
        },
        {
          author: 'vet_nurse_vi',
          score: 690,
          body: 'How many are you really giving back?',
          replies: [
            {
              author: 'spare_room_rescue',
              score: 944,
              body: 'All three. Definitely two. At least one.',
            },
          ],
        },
        { author: 'postie_pete', score: 213, body: 'Domino looks ready to show me to my table.' },
      ],
    },
    {
      id: 'aww003',
      title: 'First swim for the mill pond ducklings. Keep an eye on the one at the back',
      author: 'towpath_tess',
      score: 11_870,
      ageHours: 4.5,
      attachment: {
        kind: 'video',
        fileName: 'ducklings.webm',
        poster: 'ducklings.webp',
        durationSeconds: 8,
      },
      comments: [
        {
          author: 'biscuit_tin',
          score: 980,
          body: 'Drifts off, panics, sprints, learns nothing. I have never felt so understood.',
        },
        {
          author: 'vet_nurse_vi',
          score: 366,
          body: 'If you visit, take peas or oats instead of bread. They go wild for peas.',
        },
        {
          author: 'mudlark_mo',
          score: 120,
          body: 'Are all four still there?',
          replies: [
            {
              author: 'towpath_tess',
              score: 188,
              body: 'Counted this morning: three, a long pause, and then four.',
            },
          ],
        },
      ],
    },
    {
      id: 'aww004',
      title: 'This fox has decided that our flower bed is the best hotel in town',
      author: 'allotment_al',
      score: 9615,
      ageHours: 10,
      attachment: { kind: 'image', fileName: 'sleeping-fox.webp' },
      comments: [
        {
          author: 'hedgerow_hal',
          score: 705,
          body: "Tail over the nose means that it feels safe enough for a proper sleep. That's a five-star review.",
        },
        {
          author: 'toast_and_cat',
          score: 240,
          body: 'What was planted there?',
          replies: [
            { author: 'allotment_al', score: 398, body: '"Was" is the right word. Tulips.' },
          ],
        },
      ],
    },
    {
      id: 'aww005',
      title:
        'Biscuit hated walks in the rain until he got the coat. Now he checks the window and hopes',
      author: 'two_leads',
      score: 13_420,
      ageHours: 15,
      attachment: { kind: 'image', fileName: 'dog-raincoat.webp' },
      comments: [
        {
          author: 'postie_pete',
          score: 860,
          body: 'He looks as though he is about to tell me that the ferry is cancelled.',
        },
        {
          author: 'vet_nurse_vi',
          score: 301,
          body: 'How did you get him to accept the hat?',
          replies: [
            {
              author: 'two_leads',
              score: 422,
              body: "Cheese. It's how we get him to accept everything.",
            },
          ],
        },
      ],
    },
    {
      id: 'aww006',
      title: 'Update: the 14-year-old dog nobody asked about has a home',
      author: 'spare_room_rescue',
      score: 421,
      ageHours: 0.7,
      flair: 'Update',
      selfText:
        'Mabel waited 212 days at our shelter. On Saturday a retired couple came in and asked for "whoever has been here longest and walks slowest". She fell asleep on the man\'s foot during the paperwork.',
      comments: [
        { author: 'two_leads', score: 133, body: "That's how she signs." },
        {
          author: 'vet_nurse_vi',
          score: 71,
          body: 'Old dogs are the best-kept secret in rescue. House-trained, grateful and keen on naps.',
        },
        {
          author: 'biscuit_tin',
          score: 38,
          body: 'I have checked for this update every week since June. Well done, Mabel.',
        },
      ],
    },
    {
      id: 'aww007',
      title: 'The owl box has been empty for six years. This evening, somebody looked out',
      author: 'hedgerow_hal',
      score: 41_260,
      ageHours: 290,
      attachment: { kind: 'image', fileName: 'owl-box.webp' },
      comments: [
        {
          author: 'allotment_al',
          score: 3120,
          body: 'That is the face of a tenant who has already found something wrong with the boiler.',
        },
        {
          author: 'towpath_tess',
          score: 940,
          body: 'Did you change anything this year?',
          replies: [
            {
              author: 'hedgerow_hal',
              score: 1215,
              body: 'We stopped mowing the field edge. Long grass, then voles, then owl.',
            },
          ],
        },
      ],
    },
  ],
};
