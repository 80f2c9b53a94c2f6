import type { SampleCommunity } from '../types';

export const BOOKS_COMMUNITY: SampleCommunity = {
  displayName: 'books',
  title: 'Books',
  description: 'What you are reading, what you loved and what you threw across the room.',
  memberCount: 2_687_450,
  icon: 'icon-books.webp',
  posts: [
    {
      id: 'bok001',
      title:
        'I found my late grandad’s pencil notes in the margins, and now we’re reading together',
      author: 'marginalia_mae',
      score: 12_604,
      ageHours: 1,
      flair: 'Discussion',
      selfText: `I inherited four boxes of his paperbacks and left them in the hall for a year. Last month I finally opened one, and on page 12, in tiny capitals, it said: DON'T TRUST THE DOCTOR.

He was a quiet man. He drove a bus for thirty-one years and I don't think I ever heard him give an opinion on anything but the weather. It turns out that he was saving them all for the margins. He argues with detectives. He corrects the timetables in railway mysteries. Beside a three-page description of a sunset he has written GET ON WITH IT.

I have worked out most of his system:

- A tick means that he liked a sentence.
- Two ticks mean that he read it aloud to my gran. She has confirmed this, wearily.
- A small circle marks where he stopped for the night.

The circles are what got me. I have started stopping where he stopped. Some nights he managed four pages, and some nights ninety, and when the gap is long I know that something good is coming and that he was late for the depot in the morning.

Yesterday I reached the end of *The Salt Road*, which has a chapter about a man teaching his granddaughter to ride a bicycle. There was no joke in the margin, and no tick. He had only written my name, and the date of a Sunday in 2003 that I remember mainly for the grazed knee.

There are 112 books left. I have worked out that if I read one a month, I get nine more years of him.

I was brought up never to write in books, and I have changed my mind completely. Buy a pencil. Somebody may be very glad to hear from you.

(He was right about the doctor.)`,
      comments: [
        {
          author: 'foxed_edges',
          score: 2980,
          body: 'I have sold second-hand books for twenty years, and "annotated" lowers the price every time. It\'s the thing my trade is most wrong about.',
          replies: [
            {
              author: 'marginalia_mae',
              score: 1104,
              body: 'These are priceless, then, in both senses.',
            },
          ],
        },
        {
          author: 'one_more_chapter',
          score: 1722,
          body: '"I get nine more years of him." I was not prepared for that on a Tuesday bus.',
        },
        {
          author: 'archive_annie',
          score: 845,
          body: "Archivist here. Pencil outlasts almost any ink, but cheap paper won't. Keep them out of the loft, and photograph the pages that matter most.",
          replies: [
            {
              author: 'marginalia_mae',
              score: 390,
              body: 'Starting tonight, with the bicycle. Thank you.',
            },
          ],
        },
        {
          author: 'slow_reader_sam',
          score: 511,
          body: 'Add your own notes in a different hand. Whoever gets the boxes next can read with both of you.',
        },
      ],
    },
    {
      id: 'bok002',
      title:
        'A village bookshop left its lights on and its door unlocked all winter. Nothing was stolen',
      author: 'foxed_edges',
      score: 8233,
      ageHours: 5,
      attachment: {
        kind: 'link',
        domain: 'dogear.example',
        path: '/features/the-bookshop-that-never-locks',
        preview: 'bookshop.webp',
        headline: 'The bookshop that never locks its door',
        byline: 'Tobias Wrenlow',
        article: `It began with a broken lock. One evening in November, Odile Marchbank found that the key to her bookshop in Nether Sallow would not turn, and the nearest locksmith could not come until Monday. She left a lamp on, put a jam jar on the counter and went home expecting the worst.

In the morning the jar held eleven pounds and a note from a nurse, who had come off a late shift and bought a book of poems at two o'clock. Ms Marchbank cancelled the locksmith. The shop stayed open, unattended, every night until the end of March.

A stocktake last week found that 1,140 books had left the shelves after dark and that every one was paid for. The jar was in fact eighty pounds over. Night sales made up a fifth of the winter's takings, enough to turn the shop's usual seasonal loss into a small profit.

The night customers have their own tastes. They buy three times as much poetry as the daytime trade, a great many books about the sea, and almost nothing about self-improvement. A visitors' book records bakers, lorry drivers, new parents and one person who signs only as Still Awake.

They have also begun to look after the place. Someone has repaired the step. Someone else, never identified, has put the history section into chronological order, and leaves a stern note whenever it is disturbed.

Ms Marchbank does not claim that the idea would work everywhere. The village has nine hundred residents and one road, and her insurer has written her what she calls a very expressive letter. But she thinks that people behave differently when they have plainly been trusted.

The lock has now been mended, at the insurer's request. Nothing in the policy, she points out, says where she has to keep the key, which hangs on a nail beside the door.`,
      },
      comments: [
        {
          author: 'night_shift_nat',
          score: 902,
          body: "As someone who finishes work at 3 am: there is nowhere to go that isn't a petrol station. I would move house for this.",
        },
        {
          author: 'dewey_decimated',
          score: 477,
          body: "The person secretly reordering the history section is a retired librarian. I'd put money in the jar on it.",
          replies: [
            {
              author: 'archive_annie',
              score: 203,
              body: "We don't retire. We only stop being paid.",
            },
          ],
        },
        {
          author: 'one_more_chapter',
          score: 166,
          body: 'Nobody wants to be improved at two in the morning. They want the sea.',
        },
      ],
    },
    {
      id: 'bok003',
      title: 'Three weekends and one trip to A&E later, the alcove shelves are finished',
      author: 'measure_once',
      score: 6120,
      ageHours: 9,
      flair: 'Shelfie',
      attachment: { kind: 'image', fileName: 'bookshelves.webp' },
      comments: [
        {
          author: 'dewey_decimated',
          score: 412,
          body: 'You have left gaps. How sweet. I give them until Easter.',
        },
        {
          author: 'slow_reader_sam',
          score: 150,
          body: 'What timber did you use? Mine sag like hammocks.',
          replies: [
            {
              author: 'measure_once',
              score: 171,
              body: '25 mm birch ply with a batten along the back. Keep the span under 80 cm and it will hold anything.',
            },
          ],
        },
        { author: 'foxed_edges', score: 94, body: 'We are all politely not asking about A&E.' },
      ],
    },
    {
      id: 'bok004',
      title:
        'I mapped the island from The Lantern Keeper, including where the last chapter really happens',
      author: 'inkfish_studio',
      score: 3310,
      ageHours: 10,
      flair: 'Fan art',
      isSpoiler: true,
      attachment: { kind: 'image', fileName: 'island-map.webp' },
      comments: [
        {
          author: 'one_more_chapter',
          score: 288,
          body: 'Wait. If the path runs that way, then >!she could see the lighthouse from the cottage the whole time!<.',
          replies: [
            {
              author: 'inkfish_studio',
              score: 240,
              body: 'Yes. Read chapter two again: >!she always sits with her back to the window!<.',
            },
          ],
        },
        {
          author: 'slow_reader_sam',
          score: 73,
          body: 'This should be printed inside the back cover, and certainly not the front.',
        },
      ],
    },
    {
      id: 'bok005',
      title: 'How long do you give a book before you give up on it?',
      author: 'slow_reader_sam',
      score: 1874,
      ageHours: 6,
      selfText:
        'I am 300 pages into something I have disliked since page 20, and I need to know whether this is normal.',
      attachment: {
        kind: 'poll',
        remainingHours: 42,
        options: [
          { text: 'One chapter', voteCount: 612 },
          { text: 'About 50 pages', voteCount: 2140 },
          { text: 'Halfway', voteCount: 988 },
          { text: 'I finish everything, resentfully', voteCount: 1307 },
        ],
      },
      comments: [
        {
          author: 'dewey_decimated',
          score: 320,
          body: "The old librarians' rule is 100 pages minus your age. At 100 you may judge by the cover.",
        },
        {
          author: 'foxed_edges',
          score: 141,
          body: 'I never give up on a book. I have simply been "currently reading" some of them since 2011.',
        },
        {
          author: 'marginalia_mae',
          score: 77,
          body: 'Put it down. The 300 pages are gone either way.',
        },
      ],
    },
    {
      id: 'bok006',
      title: 'Spoiler inside: can we talk about the ending of A Winter of Small Hours?',
      author: 'one_more_chapter',
      score: 742,
      ageHours: 16,
      isSpoiler: true,
      selfText:
        'So the letters were never posted, and the sister has been answering them anyway. I finished at one in the morning and went straight back to the first page. Did anyone see it coming?',
      comments: [
        {
          author: 'archive_annie',
          score: 96,
          body: 'Only because none of the envelopes has a postmark. Occupational hazard.',
        },
        {
          author: 'slow_reader_sam',
          score: 54,
          body: 'I thought it was a cheat until I noticed that >!every reply arrives the day after she visits!<.',
        },
        {
          author: 'foxed_edges',
          score: 30,
          body: "It's a different and much sadder book the second time.",
        },
      ],
    },
    {
      id: 'bok007',
      title: 'What are you reading this week?',
      author: 'shelf_steward',
      score: 128,
      ageHours: 96,
      isPinned: true,
      flair: 'Weekly thread',
      selfText:
        'Tell us what you have started, finished or abandoned. Put the **title in bold** and hide any spoilers.',
      comments: [
        {
          author: 'marginalia_mae',
          score: 44,
          body: '**The 8.15 from Orle**. A previous reader informs me that there was no such train.',
        },
        {
          author: 'night_shift_nat',
          score: 29,
          body: 'Finished **A Field Guide to Fog**. Two hundred pages on weather and I cried twice.',
        },
        {
          author: 'measure_once',
          score: 21,
          body: '**Joinery for Beginners**, slightly too late.',
        },
      ],
    },
  ],
};
