import type { SampleCommunity } from '../types';

export const SCIENCE_COMMUNITY: SampleCommunity = {
  displayName: 'science',
  title: 'Science',
  description: 'New research, explained by the people who did it and questioned by everyone else.',
  memberCount: 3_412_087,
  icon: 'icon-science.webp',
  posts: [
    {
      id: 'sci001',
      title:
        'A replanted seagrass meadow brought 41 fish species back to a barren bay in six years',
      author: 'tidepool_ines',
      score: 24_816,
      ageHours: 3,
      flair: 'Environment',
      attachment: {
        kind: 'link',
        domain: 'fieldnotes.example',
        path: '/ocean/seagrass-brings-fish-back',
        preview: 'seagrass-meadow.webp',
        headline: 'The bay that grew its fish back',
        byline: 'Maren Oakhollow',
        article: `Six years after volunteers began sowing seagrass across the bare floor of Tessel Bay, the water holds 41 species of fish that were absent when the work started. The count comes from one of the longest continuous surveys of a restored meadow, published this week by the Harrowmouth Marine Station.

The bay lost its original meadow in the 1970s, when fertiliser running off nearby farms fed algae that shaded the plants to death. Without roots to hold it, the mud lifted on every tide and kept the water too cloudy for seedlings. Even after the pollution was brought under control, nothing grew back for thirty years.

The team broke that cycle by planting densely. Some 900 volunteers packed two million seeds into small hessian bags and dropped them in tight clusters, so that each patch could calm the water around itself. Twelve planted hectares have since spread to thirty-one without further help.

Divers and baited cameras surveyed the meadow every month, along with two neighbouring bays that were left bare. Pipefish and gobies arrived in the first summer, and young pollack and bass in the third. The species count rose from 9 to 50 in the planted bay, while the other two gained three species between them.

“We had budgeted for a decade of looking at mud,” said Ines Calloway-Reyes, who led the survey. “By year four we needed a second person just to watch the footage.”

The authors warn that the method is no cure for dirty water. A sister project in the Orle estuary, where nitrogen levels remain high, lost nine tenths of its seedlings in a single season. The new meadow also stores only a third as much carbon as an old one, a gap that may take decades to close.

Planting begins in four more bays next spring. The station has published its seed-bag pattern and all of its survey data, and says that it is short of only one thing: people who own a sewing machine.`,
      },
      comments: [
        {
          author: 'peer_review_pat',
          score: 1,
          body: `The submitter is the study's lead author and has **verified her identity** with us. She will be answering questions this afternoon.

Please read the article first, and keep replies on the research.`,
          isPinned: true,
          isScoreHidden: true,
        },
        {
          author: 'brackish_ben',
          score: 4210,
          body: 'The control bays are what make this convincing. Same coast, same weather, same fishing rules, and they gained three species while the planted bay gained 41.',
          replies: [
            {
              author: 'tidepool_ines',
              score: 2874,
              body: "Thank you for noticing! Surveying two bays of empty mud every month for six years was the least popular job at the station, and it's the reason we can say anything at all.",
              replies: [
                {
                  author: 'null_result',
                  score: 1102,
                  body: 'Somewhere there is a student whose entire thesis is "still mud".',
                  replies: [
                    {
                      author: 'tidepool_ines',
                      score: 1560,
                      body: 'His name is Tom, he passed with no corrections, and we had it printed on a mug.',
                    },
                  ],
                },
              ],
            },
            {
              author: 'quadrat_queen',
              score: 688,
              body: 'Monthly sampling matters too. Most projects survey once each summer and miss everything that only visits to spawn.',
            },
            {
              author: 'bayes_watch',
              score: 301,
              body: "It is still one treated site. I believe the result, but I'll believe the *size* of it when the next four bays report.",
            },
            {
              author: 'ebb_and_flo',
              score: 142,
              body: 'How far apart are the bays? I wonder whether the three new species in the controls spilled over from the meadow.',
              replies: [
                {
                  author: 'tidepool_ines',
                  score: 131,
                  body: 'Four and seven kilometres. Two of the three turned up in the nearer bay, so we wonder the same.',
                },
              ],
            },
            {
              author: 'mudlark_mo',
              score: 57,
              body: "Saving this for my Year 10 class. It's the clearest example of a control I have seen in ages.",
            },
          ],
        },
        {
          author: 'curious_curlew',
          score: 1893,
          body: 'Honest question: are these new fish, or the same fish moving in from somewhere else?',
          replies: [
            {
              author: 'tidepool_ines',
              score: 1420,
              body: 'At first they moved in. From year three we were finding eggs and juveniles, so many are now hatching there.',
              replies: [
                {
                  author: 'curious_curlew',
                  score: 612,
                  body: 'How can you tell where a fish grew up?',
                  replies: [
                    {
                      author: 'otolith_olly',
                      score: 744,
                      body: 'Ear stones. They add a layer every day, and each layer records the chemistry of the water.',
                      replies: [
                        {
                          author: 'curious_curlew',
                          score: 402,
                          body: 'Fish keep a diary in their ears?',
                          replies: [
                            {
                              author: 'otolith_olly',
                              score: 455,
                              body: 'With daily entries and no gaps. Better than mine.',
                              replies: [
                                {
                                  author: 'bayes_watch',
                                  score: 188,
                                  body: 'Is the water different enough between bays to tell them apart?',
                                  replies: [
                                    {
                                      author: 'otolith_olly',
                                      score: 171,
                                      body: 'Usually. Each stream brings its own mix of barium and strontium.',
                                      replies: [
                                        {
                                          author: 'tidepool_ines',
                                          score: 163,
                                          body: 'We could match 84% of our test fish to the right bay.',
                                          replies: [
                                            {
                                              author: 'bayes_watch',
                                              score: 97,
                                              body: 'And the adults caught offshore?',
                                              replies: [
                                                {
                                                  author: 'tidepool_ines',
                                                  score: 120,
                                                  body: "One young pollack in five now carries the Tessel Bay signature. That's the next paper.",
                                                  replies: [
                                                    {
                                                      author: 'curious_curlew',
                                                      score: 76,
                                                      body: 'One in five, from thirty-one hectares? That should be the headline.',
                                                      replies: [
                                                        {
                                                          author: 'tidepool_ines',
                                                          score: 88,
                                                          body: 'Reviewer 2 would like a larger sample first.',
                                                          replies: [
                                                            {
                                                              author: 'null_result',
                                                              score: 64,
                                                              body: 'Fourteen comments down and we have found the real result. Always read to the bottom.',
                                                            },
                                                          ],
                                                        },
                                                      ],
                                                    },
                                                  ],
                                                },
                                              ],
                                            },
                                          ],
                                        },
                                      ],
                                    },
                                  ],
                                },
                              ],
                            },
                          ],
                        },
                      ],
                    },
                  ],
                },
              ],
            },
          ],
        },
        {
          author: 'harrowmouth_local',
          score: 1544,
          body: `I was one of the volunteers. We spent a wet February filling bags in a scout hut, and I privately thought it was hopeless. Last August my daughter saw a seahorse from the end of the slipway.

Edit: I'm told it was a pipefish. She is not accepting corrections.`,
          isEdited: true,
          replies: [
            {
              author: 'quadrat_queen',
              score: 520,
              body: 'Same family. A pipefish is a seahorse that has been ironed.',
            },
            {
              author: 'tidepool_ines',
              score: 433,
              body: 'The scout hut batch had our best germination rate. Thank you.',
            },
          ],
        },
        {
          author: '[deleted]',
          score: 806,
          body: 'My grandfather fished that bay and said you could once hear the grass hiss at low tide. I always took it for one of his stories.',
          replies: [
            {
              author: 'brackish_ben',
              score: 377,
              body: 'He was right. On sunny days the leaves give off so much oxygen that the water fizzes.',
            },
          ],
        },
        {
          author: 'carbon_counter',
          score: 592,
          body: `> The new meadow also stores only a third as much carbon as an old one

Good to see this stated plainly. Plant seagrass for the fish and the clear water, and treat the carbon as a slow bonus.`,
          replies: [
            {
              author: 'peat_and_repeat',
              score: 204,
              body: "It's the same with bogs. Protecting an old one beats building a new one every time.",
            },
            {
              author: 'ebb_and_flo',
              score: 66,
              body: "Most of it is in the sediment, which builds at a few millimetres a year. There's no hurrying that.",
            },
          ],
        },
        {
          author: 'landlocked_lu',
          score: 318,
          body: "Why hessian bags? Couldn't you scatter the seed from a boat?",
          replies: [
            {
              author: 'tidepool_ines',
              score: 402,
              body: 'We tried. It turned out to be an expensive way to feed crabs.',
              replies: [
                {
                  author: 'mudlark_mo',
                  score: 95,
                  body: 'The crabs describe the pilot study as a complete success.',
                },
              ],
            },
          ],
        },
        {
          author: 'anchor_watch',
          score: 44,
          body: 'Are boats allowed to anchor there? A mooring chain can scour a bare circle in one season.',
          isScoreHidden: true,
          replies: [
            {
              author: 'harrowmouth_local',
              score: 39,
              body: 'The sailing club changed to floating moorings two years ago. There was grumbling, and then there were bass.',
            },
          ],
        },
        {
          author: 'secchi_disc',
          score: 131,
          body: 'The supplement says visibility went from 0.8 to 3.1 metres. Could clearer water alone raise the camera counts?',
          replies: [
            {
              author: 'tidepool_ines',
              score: 118,
              body: 'It could, so we only count fish within half a metre of the bait. The net samples show the same trend.',
            },
          ],
        },
        {
          author: 'fern_botanist',
          score: 96,
          body: 'Seagrass is a true flowering plant, with pollen that drifts on the current. Its ancestors lived on land and went back to the sea, like whales.',
          replies: [
            {
              author: 'landlocked_lu',
              score: 41,
              body: '"The whale of lawns" is how I will be describing it from now on.',
            },
          ],
        },
        {
          author: 'bobbin_along',
          score: 73,
          body: 'I own a sewing machine and have never felt so needed by science.',
        },
        {
          author: 'warm_water_worry',
          score: 28,
          body: 'How did it cope with the marine heatwave? That finished off the meadow near us.',
          replies: [
            {
              author: 'tidepool_ines',
              score: 35,
              body: 'We lost the shallowest edge, about 6%. It regrew from the roots the next spring.',
            },
          ],
        },
        {
          author: 'gruff_skipper',
          score: -7,
          body: 'It would have come back by itself if people had left it alone.',
          replies: [
            {
              author: 'brackish_ben',
              score: 52,
              body: "They did leave it alone, for thirty years. It's in the second paragraph.",
            },
          ],
        },
      ],
    },
    {
      id: 'sci002',
      title: 'How deep does the ocean go? I drew who lives in each of its five zones',
      author: 'inkfish_studio',
      score: 9340,
      ageHours: 8,
      flair: 'Infographic',
      attachment: { kind: 'image', fileName: 'ocean-zones.webp' },
      comments: [
        {
          author: 'secchi_disc',
          score: 812,
          body: 'Everything most of us picture as "the sea" fits in that top band. The rest is dark, near freezing and most of the living space on Earth.',
        },
        {
          author: 'landlocked_lu',
          score: 344,
          body: 'What does anything eat down there?',
          replies: [
            {
              author: 'inkfish_studio',
              score: 401,
              body: 'Mostly marine snow, which is a lovely name for a steady fall of dead plankton and droppings.',
            },
          ],
        },
        {
          author: 'otolith_olly',
          score: 190,
          body: 'Thank you for including the snailfish. The deepest fish known, and it looks like a dumpling.',
        },
      ],
    },
    {
      id: 'sci003',
      title:
        'Bumblebees learn a shortcut by watching one experienced forager, and pass it on for weeks',
      author: 'apis_and_co',
      score: 7125,
      ageHours: 7,
      flair: 'Animal Science',
      attachment: {
        kind: 'link',
        domain: 'fieldnotes.example',
        path: '/animals/bumblebees-share-shortcuts',
        preview: 'bumblebee.webp',
        headline: 'One bee learns the way, and the colony remembers',
        byline: 'Idris Penhallow',
        article: `A single trained bumblebee can change how her whole colony travels, according to experiments at the Wrenfield Institute. Researchers taught one forager in each of twelve colonies to reach a feeder through a small gap in a hedge, instead of flying the long way round.

Within four days, seven in ten of her nestmates were using the gap. In twelve colonies without a trained bee, hardly any found it. Tiny numbered tags showed that most learners first went through within a few seconds of a bee that already knew the route.

The habit outlived its teachers. Five weeks later, when every original forager had died, the colonies were still taking the shortcut. The team now plans to close the gap and measure how long a tradition survives once it stops being useful.`,
      },
      comments: [
        {
          author: 'hedge_fund_bee',
          score: 603,
          body: 'They are going to close the gap and see how long the bees keep trying it. I have worked at that company.',
        },
        {
          author: 'bayes_watch',
          score: 241,
          body: 'Did they rule out scent marks on the hedge?',
          replies: [
            {
              author: 'apis_and_co',
              score: 228,
              body: 'Yes. The gap was lined with a plastic sleeve that was changed every hour.',
            },
          ],
        },
        { author: 'fern_botanist', score: 87, body: 'All with a brain the size of a sesame seed.' },
      ],
    },
    {
      id: 'sci004',
      title:
        'Twelve pendulums, each a little shorter than the last, drift apart and fall back into step',
      author: 'simple_harmonic',
      score: 5480,
      ageHours: 11,
      flair: 'Physics',
      attachment: { kind: 'image', fileName: 'pendulum-wave.gif' },
      comments: [
        {
          author: 'chalk_dust',
          score: 390,
          body: 'The trick is choosing the lengths so that each one fits exactly one more swing into the cycle than its neighbour. Nothing connects them.',
        },
        {
          author: 'curious_curlew',
          score: 122,
          body: 'Halfway through they split into two perfect rows. Why?',
          replies: [
            {
              author: 'simple_harmonic',
              score: 140,
              body: 'At that moment each is half a swing ahead of the next, so they alternate left and right.',
            },
          ],
        },
      ],
    },
    {
      id: 'sci005',
      title:
        'In a ten-year study of 48,000 adults in eleven cities, people who lived within a five-minute walk of a park slept an average of 14 minutes longer each night, even after accounting for income, age, shift work and traffic noise, although the effect disappeared entirely where the park was floodlit after 10 pm',
      author: 'circadian_rhi',
      score: 3902,
      ageHours: 14,
      flair: 'Health',
      attachment: {
        kind: 'link',
        domain: 'fieldnotes.example',
        path: '/health/parks-and-sleep',
        headline: 'Dark parks, longer nights',
        byline: 'Maren Oakhollow',
        article: `People who live near a park sleep a little longer than those who do not, but only if the park is dark. That is the finding of the Eleven Cities Cohort, which gave wrist monitors to 48,000 adults and followed them for a decade.

Residents within a five-minute walk of green space slept 14 minutes more each night. The gap held among the 6,000 participants who moved house during the study, whose sleep lengthened or shortened with their new address. Beside floodlit sports grounds there was no benefit at all.

The authors suspect that cooler summer air and darker bedrooms explain most of the effect. They stress that the study is observational, and suggest that councils try shielded lamps and timers before anyone reaches for the off switch.`,
      },
      comments: [
        {
          author: 'null_result',
          score: 455,
          body: "I feel I have read the paper and I haven't left the title.",
        },
        {
          author: 'bayes_watch',
          score: 210,
          body: 'Following the people who moved house is a smart design. Each person acts as their own control.',
        },
        {
          author: 'night_shift_nat',
          score: 98,
          body: "Fourteen minutes sounds small until you work out that it's 85 hours a year.",
        },
      ],
    },
    {
      id: 'sci006',
      title: 'Cheese before bed makes you a genius, scientists say',
      author: 'headline_hunter',
      score: 212,
      ageHours: 5,
      flair: 'Misleading title',
      attachment: {
        kind: 'link',
        domain: 'dailymarvel.example',
        path: '/health/cheese-genius',
        headline: 'Bedtime cheese makes you a GENIUS',
        byline: 'Marvel Reporter',
        article: `Forget crosswords. The secret of a brilliant mind could be sitting in your fridge, according to astonishing research that has experts reaching for the crackers. Volunteers who ate cheddar at bedtime solved a word puzzle faster the next morning.

The trial involved fourteen people and lasted a weekend. All of them took the same puzzle on Saturday, ate the cheese that night, and then took it again on Sunday, when their times improved by an incredible forty per cent.

The work was paid for by the Vale of Orle Cheese Board and has not been published in a journal. A spokesman said that the results spoke for themselves, and that larger portions could not be ruled out as even more effective. Stilton is to be tested in the spring.`,
      },
      comments: [
        {
          author: 'bayes_watch',
          score: 340,
          body: 'They did the *same puzzle twice* and credited the cheese.',
        },
        {
          author: 'quadrat_queen',
          score: 151,
          body: "Fourteen people, no control group, funded by a cheese board. I'm keeping this for teaching.",
        },
        {
          author: 'null_result',
          score: 88,
          body: 'I will be attempting to replicate it nightly regardless.',
        },
      ],
    },
    {
      id: 'sci007',
      title: 'Weekly questions thread: ask anything, however basic',
      author: 'peer_review_pat',
      score: 184,
      ageHours: 70,
      isPinned: true,
      selfText: `No question is too simple here. If you have wondered about it in the shower, somebody has written a thesis on it.

- Ask one question per comment.
- If you answer, say how you know.
- We can't give medical advice.`,
      comments: [
        {
          author: 'landlocked_lu',
          score: 61,
          body: 'Why does metal feel colder than wood in the same room?',
          replies: [
            {
              author: 'chalk_dust',
              score: 84,
              body: "Your skin senses how fast it loses heat, and metal carries heat away far faster. In a sauna it's the other way round, which is why the benches are wooden.",
            },
          ],
        },
        {
          author: 'curious_curlew',
          score: 33,
          body: 'What is the smell after rain?',
          replies: [
            {
              author: 'fern_botanist',
              score: 40,
              body: 'Largely geosmin, made by soil bacteria. We can detect a few parts per trillion.',
            },
          ],
        },
      ],
    },
    {
      id: 'sci008',
      title: 'Why does a mug of cocoa rise in pitch when you keep tapping it with the spoon?',
      author: 'kitchen_physicist',
      score: 96,
      ageHours: 0.4,
      flair: 'Question',
      selfText:
        'I stir in the powder, tap the bottom, and the note climbs by more than an octave. If I stir again it drops. My family has asked me to find out so that I will stop.',
      comments: [
        {
          author: 'simple_harmonic',
          score: 58,
          body: 'Stirring spreads tiny bubbles through the drink, and sound travels much more slowly in bubbly liquid. As they rise out, the note goes up.',
        },
        {
          author: 'chalk_dust',
          score: 31,
          body: 'It really is called the hot chocolate effect.',
          replies: [
            {
              author: 'kitchen_physicist',
              score: 19,
              body: "It has a *name*. I'm afraid this will only encourage me.",
            },
          ],
        },
      ],
    },
  ],
};
