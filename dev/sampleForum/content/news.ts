import type { SampleCommunity } from '../types';

export const NEWS_COMMUNITY: SampleCommunity = {
  displayName: 'news',
  title: 'News',
  description:
    'The day’s reporting from home and abroad. Use the original headline and read before you reply.',
  memberCount: 2_950_614,
  icon: 'icon-news.webp',
  posts: [
    {
      id: 'new001',
      title:
        'Night trains return to the northern line after 30 years, and the first month has sold out',
      author: 'platform_nine',
      score: 11_240,
      ageHours: 3.2,
      flair: 'Transport',
      attachment: {
        kind: 'link',
        domain: 'northcourier.example',
        path: '/transport/night-trains-return',
        preview: 'night-train.webp',
        headline: 'Night trains return to the northern line',
        byline: 'Priya Thistlewood',
        article: `The first sleeper train in thirty years left Carrow Central at 10.40 last night, crossed the Glen Ardle viaduct by moonlight and reached Port Skerry four minutes early. Every berth for the next month has been sold.

The service was withdrawn when cheap flights took most of its passengers. Its return follows a nine-year campaign by towns along the route, which argued that the loss had left them a full day's travel from the capital's hospitals, universities and employers.

Trains will run six nights a week in each direction, with room for 240 people. A reclining seat costs £29, a shared couchette £55 and a private cabin £120. One berth in ten is held back until the day before departure for residents travelling to medical appointments.

The carriages are not new. The operator bought twenty-two retired coaches and had them rebuilt at the Ardle works, which took on sixty apprentices for the job. The refit cost about a third as much as a new fleet and was finished two years sooner.

Not everyone is persuaded. The line will receive £6 million a year in public support, and the regional audit office has warned that demand may fall sharply in winter. Bus companies say that the same money would pay for forty rural routes.

The operator expects to cover its running costs within five years if trains are 70 per cent full. It will publish passenger numbers every quarter, and a second route, to the west coast, depends on the results.

Among the first passengers was Elspeth Garrowby, 84, who worked as a steward on the last train before the closure. She pronounced the beds better and the tea about the same.`,
      },
      comments: [
        {
          author: 'window_seat_wen',
          score: 1310,
          body: "Go to sleep in one place, wake up in another, and nobody asks you to take off your belt. It's the closest thing we have to teleporting.",
        },
        {
          author: 'skerry_born',
          score: 744,
          body: 'The hospital berths are the real story. My mum has been losing three days to each twenty-minute appointment.',
          replies: [
            {
              author: 'platform_nine',
              score: 260,
              body: "That was the campaign's first demand. I'm glad it survived.",
            },
          ],
        },
        {
          author: 'ledger_lines',
          score: 215,
          body: 'I want it to work, but every new service sells out its first month. Show me a wet Tuesday in February.',
          replies: [
            {
              author: 'skerry_born',
              score: 132,
              body: "That's exactly when the flights get cancelled.",
            },
          ],
        },
      ],
    },
    {
      id: 'new002',
      title: 'Offshore wind supplied all of the Skerry Isles’ electricity for 100 days in a row',
      author: 'grid_watcher',
      score: 6870,
      ageHours: 7.5,
      flair: 'Energy',
      attachment: {
        kind: 'link',
        domain: 'northcourier.example',
        path: '/energy/skerry-wind-record',
        preview: 'wind-farm.webp',
        headline: 'Islands run on wind for 100 days',
        byline: 'Callum Ferrowdale',
        article: `The diesel power station on the Skerry Isles has not been started for a hundred days, the longest silence since it was built. Five offshore turbines and a battery the size of a tennis court have met all demand from the islands' 11,000 residents.

The hardest test came in the ninth week, when the wind dropped for thirty hours. The grid operator paused the ice plant at the harbour and delayed water heating in volunteer households, and the battery ended the lull with eight per cent to spare.

The turbines are owned by a community trust, which has cut bills by a fifth and is saving towards an electric ferry. The diesel engines will be kept for emergencies. Their engineer says that he has repainted them twice.`,
      },
      comments: [
        {
          author: 'ledger_lines',
          score: 430,
          body: 'Pausing the ice plant is the clever part. Moving demand is far cheaper than another battery.',
        },
        {
          author: 'skerry_born',
          score: 312,
          body: "You can hear the sea from the high street now. I hadn't realised that the hum was the power station.",
        },
        {
          author: 'window_seat_wen',
          score: 101,
          body: 'Somebody please give that engineer a hobby.',
        },
      ],
    },
    {
      id: 'new003',
      title: 'Harbour town in uproar as council proposes painting every house the same colour',
      author: 'quay_notes',
      score: 2954,
      ageHours: 9,
      attachment: {
        kind: 'link',
        domain: 'eveningsignal.example',
        path: '/local/harbour-paint-row',
        preview: 'harbour-houses.webp',
        headline: 'Uproar over harbour paint plan',
        byline: 'Dominic Ashgrove-Lee',
        article: `Residents of Port Merrow have reacted with fury to a council document which suggests that the town's famously colourful waterfront could adopt a “coordinated heritage palette”. A petition against the idea gathered 2,000 names over the weekend.

The suggestion appears on page 41 of a draft conservation plan and would apply only to three buildings that the council owns, one of which is a public lavatory. A spokeswoman said that there had never been any proposal to repaint private homes.

Campaigners say that they are taking no chances. The hardware shop has sold out of pink and yellow masonry paint, and one householder, whose cottage has been white since 1890, is reported to be considering turquoise. The consultation closes on Friday.`,
      },
      comments: [
        {
          author: 'reads_the_article',
          score: 688,
          body: 'Three buildings, and one is a toilet. The headline is doing a lot of work.',
        },
        {
          author: 'quay_notes',
          score: 204,
          body: 'In fairness, the town has never looked better. Spite is a wonderful decorator.',
        },
        {
          author: 'gruff_skipper',
          score: 83,
          body: 'We were always told that the colours were so you could pick out your own house from the boat. Or from the pub.',
        },
      ],
    },
    {
      id: 'new004',
      title: 'Central bank holds interest rates and signals a cut in the spring',
      author: 'ledger_lines',
      score: 1480,
      ageHours: 6,
      flair: 'Paywall',
      attachment: {
        kind: 'link',
        domain: 'theledger.example',
        path: '/economy/rates-held',
        headline: 'Rates held as bank looks to spring',
        byline: 'Helena Voskuijl-Marr',
        article: 'The Bank of Carrow left its main rate at 3.5 per cent on Thursday, but…',
        isPaywalled: true,
      },
      comments: [
        {
          author: 'reads_the_article',
          score: 190,
          body: 'I get one sentence and then a subscription form. But *what*?',
          replies: [
            {
              author: 'ledger_lines',
              score: 162,
              body: 'But three of the nine members voted to cut, up from one last time.',
            },
          ],
        },
        {
          author: 'fixed_till_june',
          score: 58,
          body: 'My mortgage renews in June, so I look forward to the cut in July.',
        },
      ],
    },
    {
      id: 'new005',
      title: 'Man who read the whole article before commenting asked to leave the internet',
      author: 'quay_notes',
      score: 4310,
      ageHours: 13,
      flair: 'Satire',
      attachment: {
        kind: 'link',
        domain: 'theturnip.example',
        path: '/man-reads-article',
        headline: 'Man who read whole article asked to leave internet',
        byline: 'Our Technology Vegetable',
        article: `A 43-year-old man has been asked to leave the internet after reading an entire news article and only then forming an opinion about it. Witnesses say that Colin Pargeter-Voss scrolled past the headline “as if it were nothing” and kept going for nearly four minutes.

He then entered the comments, where he described the matter as more complicated than it first appeared. Several people who had been enjoying an argument since breakfast had to be helped to their seats.

“We try to be welcoming, but there are limits,” said a spokesman for the internet. “He even opened the report that it linked to.” Mr Pargeter-Voss said that he could see both sides of the decision, which is understood to have made things worse.`,
      },
      comments: [
        {
          author: 'reads_the_article',
          score: 720,
          body: 'It has been a difficult week and I ask for privacy.',
        },
        {
          author: 'headline_hunter',
          score: 305,
          body: 'Outrageous that they fined him as well.',
          replies: [
            { author: 'reads_the_article', score: 281, body: "They didn't fi… oh, very good." },
          ],
        },
      ],
    },
    {
      id: 'new006',
      title: 'City libraries scrap late fees and get 38,000 missing books back',
      author: 'dewey_decimated',
      score: 5206,
      ageHours: 19,
      attachment: {
        kind: 'link',
        domain: 'northcourier.example',
        path: '/society/library-fines-scrapped',
        headline: 'Books flood back as libraries drop fines',
        byline: 'Priya Thistlewood',
        article: `Carrow's libraries have recovered 38,000 overdue books in the six months since they abolished fines. The returns are worth about nine times as much as the fees brought in each year, and include a guide to keeping ferrets that was due in 1987.

Membership has risen by a sixth, with the largest increase among children in the city's poorest districts. Staff say that many families had stayed away for years over debts of less than five pounds.

Borrowers who keep a book for more than two months still cannot take out another until they return or replace it. The average loan has lengthened by just one day, and three neighbouring councils are now considering the same change. The ferret book is back on the shelf.`,
      },
      comments: [
        {
          author: 'archive_annie',
          score: 512,
          body: "Fines never made people punctual. They made people ashamed, and ashamed people don't come back.",
        },
        {
          author: 'ledger_lines',
          score: 177,
          body: 'Once you count the staff time, collecting 20p usually costs more than 20p.',
        },
        {
          author: 'window_seat_wen',
          score: 95,
          body: 'I hope the ferrets had long and happy lives.',
        },
      ],
    },
    {
      id: 'new007',
      title: 'Ardle Bridge reopens two days early after storm repairs',
      author: 'platform_nine',
      score: 64,
      ageHours: 0.2,
      attachment: {
        kind: 'link',
        domain: 'eveningsignal.example',
        path: '/local/ardle-bridge-reopens',
        headline: 'Ardle Bridge reopens early',
        byline: 'Dominic Ashgrove-Lee',
        article: `Ardle Bridge reopened to traffic this afternoon, two days ahead of schedule, ending a diversion that had added nineteen miles to the journey between the two halves of the town. The crossing closed three weeks ago when floodwater undermined one of its piers.

Divers placed four hundred tonnes of stone around the foundations, working at night when the river was lowest. Sensors have been fitted so that engineers can check the pier after future storms without closing the road.

A weight limit remains in force until the end of the month, so the number 12 bus will keep to its diversion. The rowing club, which has been ferrying schoolchildren across each morning, says that it has gained thirty junior members.`,
      },
      comments: [
        {
          author: 'skerry_born',
          score: 21,
          body: 'Nineteen miles to reach a bakery I can see from my kitchen. What a day.',
        },
        {
          author: 'grid_watcher',
          score: 12,
          body: 'Scour is the most common cause of bridge failure, so those sensors are money well spent.',
        },
        {
          author: 'towpath_tess',
          score: 9,
          body: 'My son is devastated. He thought that he went to school by boat now.',
        },
      ],
    },
  ],
};
