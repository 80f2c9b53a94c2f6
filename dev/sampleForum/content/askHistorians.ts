import type { SampleCommunity } from '../types';

export const ASK_HISTORIANS_COMMUNITY: SampleCommunity = {
  displayName: 'AskHistorians',
  title: 'Ask Historians',
  description: 'Thorough, sourced answers to your questions about the past.',
  memberCount: 1_620_443,
  icon: 'icon-askhistorians.webp',
  posts: [
    {
      id: 'his001',
      title:
        'Before alarm clocks were cheap, how did factory workers get up in time for a 6 am shift?',
      author: 'snooze_button',
      score: 6940,
      ageHours: 6,
      flair: 'Daily life',
      selfText:
        'I need three alarms and I work from home. What did a mill worker do in 1860, when being late meant losing pay?',
      comments: [
        {
          author: 'mill_town_maud',
          score: 2410,
          body: `In many British industrial towns you paid a **knocker-up**. For a few pence a week, somebody came down the street with a long cane and tapped on your bedroom window until you showed your face.

Tapping mattered. A bang on the door would have woken the neighbours too, and they hadn't paid. Customers sometimes chalked their time on a slate outside.

The work suited older people who could no longer manage a shift, and it lasted well into the twentieth century in some places. Mills had bells and whistles as well, but those told you that you were about to be late.`,
          replies: [
            {
              author: 'snooze_button',
              score: 760,
              body: 'But who woke the knocker-up?',
              replies: [
                {
                  author: 'mill_town_maud',
                  score: 1033,
                  body: 'Often nobody. Many stayed up all night and went to bed after the round.',
                },
              ],
            },
          ],
        },
        {
          author: 'primary_sauce',
          score: 318,
          body: 'It also helped that hardly anyone slept alone. With six people in two rooms and clogs on the cobbles outside, oversleeping took real talent.',
        },
      ],
    },
    {
      id: 'his002',
      title: 'What did lighthouse keepers actually do all day?',
      author: 'window_seat_wen',
      score: 3875,
      ageHours: 12,
      selfText:
        'The lamp is only needed at night, and I have always pictured the rest as gazing at the sea in a good jumper.',
      comments: [
        {
          author: 'keeper_of_logs',
          score: 1280,
          body: `They cleaned. An oil flame coats the lens in soot, and the sea coats the windows in salt, and either will dim the light. Then there was oil to carry upstairs, wicks to trim, brass to polish and the weather to record.

At night somebody had to stay awake to wind the clockwork that turned the lens, in some towers every half hour. In fog they ran the signal too, sometimes for days. The logs mention loneliness far less often than they mention paint.`,
          replies: [
            {
              author: 'window_seat_wen',
              score: 344,
              body: "So it's housework, on a rock, with stairs.",
              replies: [
                {
                  author: 'keeper_of_logs',
                  score: 402,
                  body: 'The jumper was real, if that helps.',
                },
              ],
            },
          ],
        },
      ],
    },
    {
      id: 'his003',
      title: 'No, medieval people did not drink beer because the water was unsafe',
      author: 'primary_sauce',
      score: 5512,
      ageHours: 18,
      flair: 'Myth of the month',
      selfText: `This comes up every week, so here is an answer that we can link to.

**They drank water constantly.** It appears less often in the sources than ale or wine for the same reason that tap water is missing from your bank statement: it was usually free, so nobody wrote it down. Where writers do mention it, they treat it as perfectly ordinary. A diet of bread and water was a standard penance, and it was meant to be dull. It wasn't meant to be fatal.

**They could tell good water from bad.** Nobody knew about germs, but medical writers ranked their sources with care, generally putting springs and rain at the top and marshes at the bottom. They advised that water should be clear, cold and without smell, and some recommended boiling any that was doubtful.

**They spent a fortune on it.** Towns and monasteries laid miles of lead and wooden pipe to bring spring water to public conduits. They employed keepers to maintain them and fined tanners and butchers who fouled the streams. Carrying water from door to door was a recognised trade. One regular complaint was that the brewers were taking too much.

So why all the ale? Because they liked it. It was nourishing, which mattered to someone who had been mowing since dawn, and it showed that you could afford something better than water. A future historian who found our coffee receipts might conclude that we were terrified of the tap.

None of this means that the water was always safe. People did fall ill from it, especially in crowded towns. But the great urban cholera epidemics belong to the nineteenth century, and we have a habit of taking Victorian problems and assuming that everything earlier must have been worse.`,
      comments: [
        {
          author: 'mill_town_maud',
          score: 610,
          body: 'That last sentence explains about half of the questions we get.',
        },
        {
          author: 'snooze_button',
          score: 284,
          body: 'I have repeated this myth at parties for years, with great confidence.',
          replies: [
            {
              author: 'primary_sauce',
              score: 301,
              body: 'So did I, in my first lecture. You now get to repeat the correction.',
            },
          ],
        },
      ],
    },
    {
      id: 'his004',
      title:
        'I am a moderately successful cheese merchant in a market town in 1420. How do I send money to my supplier three hundred miles away without being robbed?',
      author: 'wheel_of_fortune',
      score: 2764,
      ageHours: 22,
      comments: [
        {
          author: 'double_entry',
          score: 905,
          body: `If you can help it, you don't send money at all. You pay a merchant in your town who has a partner in your supplier's town, and he writes a letter telling the partner to pay out there. That is a **bill of exchange**, and it's useless to a robber because it names the person to be paid.

At your modest scale it's even more likely that you simply owe him. You both keep a tally and settle the difference at the next big fair.`,
          replies: [
            {
              author: 'wheel_of_fortune',
              score: 212,
              body: 'And what stops me from never turning up?',
              replies: [
                {
                  author: 'double_entry',
                  score: 330,
                  body: 'Nobody would sell you so much as a rind again. Your reputation was your credit rating.',
                },
              ],
            },
          ],
        },
      ],
    },
    {
      id: 'his005',
      title: 'Why are knights fighting snails in the margins of so many manuscripts?',
      author: 'marginalia_mae',
      score: 8830,
      ageHours: 52,
      flair: 'Great question',
      comments: [
        {
          author: 'vellum_vera',
          score: 1940,
          body: `The honest answer is that nobody wrote the joke down. The motif becomes popular in northern France, Flanders and England around 1300, and the knight is usually losing.

It has been read as a jibe at moneylenders, a symbol of the Resurrection and a comment on social climbers. My own preference is the simplest: a heavily armoured coward meets another one.`,
          replies: [
            {
              author: 'allotment_al',
              score: 822,
              body: 'Monks grew their own lettuces. I need no further explanation.',
            },
          ],
        },
        {
          author: 'primary_sauce',
          score: 260,
          body: 'A useful reminder that in seven hundred years somebody will have to explain our memes.',
        },
      ],
    },
    {
      id: 'his006',
      title: 'How answers work here, and why some comments are removed',
      author: 'footnote_warden',
      score: 540,
      ageHours: 4200,
      isPinned: true,
      flair: 'Meta',
      selfText: `We would rather leave a question unanswered for a day than have it answered badly in a minute.

1. Write from knowledge, and be ready to name your sources.
2. Don't guess.
3. Follow-up questions are always welcome.`,
      comments: [
        {
          author: 'snooze_button',
          score: 52,
          body: 'Do I need a degree to answer?',
          replies: [
            {
              author: 'footnote_warden',
              score: 70,
              body: 'No. Our best writer on canals is a dentist.',
            },
          ],
        },
        {
          author: 'vellum_vera',
          score: 33,
          body: 'A good answer takes me about three hours, so please do come back the next day.',
        },
      ],
    },
    {
      id: 'his007',
      title: 'When did everyone in a country start agreeing on what time it was?',
      author: 'platform_nine',
      score: 142,
      ageHours: 0.8,
      selfText:
        'If each town set its clock by the Sun, noon must have moved as you travelled. When did that become a problem?',
      comments: [
        {
          author: 'mill_town_maud',
          score: 77,
          body: 'When you could travel fast enough to notice. Most British railways adopted London time in the late 1840s, and the law caught up in 1880. In between, a few public clocks had two minute hands.',
          replies: [
            {
              author: 'platform_nine',
              score: 24,
              body: 'So a train could be on time and ten minutes late at once. Some traditions endure.',
            },
          ],
        },
        {
          author: 'keeper_of_logs',
          score: 18,
          body: "The telegraph was the other half. You can't share a time until you can send it.",
        },
      ],
    },
  ],
};
