import type { SampleCommunity } from '../types';

export const PROGRAMMING_COMMUNITY: SampleCommunity = {
  displayName: 'programming',
  title: 'Programming',
  description: 'Writing software, reading other people’s and finding out why it is slow.',
  memberCount: 2_074_391,
  icon: 'icon-programming.webp',
  posts: [
    {
      id: 'prg001',
      title: 'We made our slowest endpoint 40 times faster by deleting the cache',
      author: 'heap_of_trouble',
      score: 7650,
      ageHours: 4.5,
      flair: 'Performance',
      attachment: {
        kind: 'link',
        domain: 'offbyone.example',
        path: '/posts/deleting-the-cache',
        preview: 'desk.webp',
        headline: 'We made it faster by deleting the cache',
        byline: 'Ravi Lindqvist-Obi',
        article: `For three years our order history page took about two seconds to load on a bad day, and for three years we responded by improving its cache. We added a second tier, a warming job and a dashboard. Last month we deleted all of it, and the slowest requests now take fifty milliseconds.

The cache was added in a hurry, the week before a launch, to cover for a slow query. It worked well enough that nobody asked why the query was slow. From then on every performance problem on that page was, by definition, a caching problem.

A new colleague asked what the hit rate was. The dashboard said 94 per cent, but it was counting the warming job, which read every entry that it had just written. For real customers the figure was eleven per cent. People look at their order history just after placing an order, and placing an order cleared their entry.

So nine requests in ten paid for two cache misses, a lock and the original query. When we finally read the query plan, it showed a scan of the whole orders table. There was an index on the customer and another on the date, but none on both together.

Creating that index took four minutes. With it, the database answered faster than the cache could report a miss. We sent one per cent of traffic round the cache, then half, then all of it, and the load on the database went down, because the warming job had been its busiest client.

The change removed 3,100 lines of code, two servers and the cause of a third of our support tickets, which were from customers who could not see an order that they had just placed.

Caches are useful, and we still run several. But each one now has a note beside it that says what it is hiding, how we measured that, and when somebody should check whether it is still true.`,
      },
      comments: [
        {
          author: 'explain_analyse',
          score: 1480,
          body: `# A checklist before you add a cache

We had the same problem, and the fix was ~~a bigger cache~~ **one index**. Run \`EXPLAIN ANALYZE\` *first*.

\`\`\`
CREATE INDEX CONCURRENTLY orders_by_customer
    ON orders (customer_id, created_at DESC) INCLUDE (status, total_pence);
\`\`\`

| Version | Median | 99th percentile | Servers |
|:--|--:|--:|:-:|
| No cache | 900 ms | 2,400 ms | 1 |
| Two caches | 610 ms | 2,000 ms | 3 |
| One index | **8 ms** | **50 ms** | 1 |

> Every performance problem on that page was, by definition, a caching problem.

That is the trap. What I do now:

1. Measure real traffic.
   - Leave out health checks.
   - Leave out your own warming job.
2. Read the query plan.
   - Look for anything that grows as n^(2).
3. Only then think about a cache.

---

The person who added our cache turned out to be >!me, in 2021!<.

The [original article](https://offbyone.example/posts/deleting-the-cache) is worth reading in full. For a lesson in control groups, see [the seagrass thread](https://www.reddit.com/r/science/comments/sci001/) in /r/science.`,
          replies: [
            {
              author: 'heap_of_trouble',
              score: 612,
              body: 'Here is our 99th percentile for that week. See if you can spot the deployment.',
              inlineImage: 'latency-chart.webp',
              replies: [{ author: 'rubber_duck', score: 240, body: 'I would have that framed.' }],
            },
          ],
        },
        {
          author: 'tabs_and_spaces',
          score: 705,
          body: 'The real hero is the new colleague who asked the obvious question. You get about six weeks of those from each hire, so write them down.',
        },
        {
          author: 'rubber_duck',
          score: 318,
          body: 'A cache with a 94% hit rate from reading its own writes is the most relatable employee I have ever heard of.',
        },
        {
          author: 'legacy_lil',
          score: 96,
          body: 'Minus 3,100 lines. The best kind of productive month. ^(Do not tell whoever counts them.)',
        },
      ],
    },
    {
      id: 'prg002',
      title: 'The bug only happened on Wednesdays, and it took me four months to find out why',
      author: 'legacy_lil',
      score: 5320,
      ageHours: 11,
      flair: 'War story',
      selfText: `Our label printer service crashed once a week. The log line began with the name of the day, and somebody long ago had written:

\`\`\`
char day[9];
strcpy(day, day_names[today]);
\`\`\`

"Wednesday" has nine letters, which leaves no room for the terminating zero. Every other day fits. The stray byte landed on the printer count, so each Wednesday we had no printers.`,
      comments: [
        {
          author: 'rubber_duck',
          score: 690,
          body: 'The obvious fix is to rename Wednesday.',
          replies: [
            {
              author: 'legacy_lil',
              score: 544,
              body: 'The patch in production says "Wensday". I am not proud.',
            },
          ],
        },
        {
          author: 'explain_analyse',
          score: 213,
          body: "Believe the user who says that it only happens on Wednesdays. They are always right and it's always horrible.",
        },
      ],
    },
    {
      id: 'prg003',
      title: 'I built a split keyboard, and after three weeks I can nearly type my own name',
      author: 'solder_on',
      score: 3480,
      ageHours: 14,
      flair: 'Show and tell',
      attachment: { kind: 'image', fileName: 'keyboard.webp', domain: 'imagehost.example' },
      comments: [
        {
          author: 'tabs_and_spaces',
          score: 270,
          body: 'Where are the numbers?',
          replies: [
            {
              author: 'solder_on',
              score: 301,
              body: "On layer two. I'm told that the brackets are on layer three, and I hope to visit one day.",
            },
          ],
        },
        {
          author: 'legacy_lil',
          score: 95,
          body: "Stay with it. It took me a month, and my wrists haven't ached since.",
        },
      ],
    },
    {
      id: 'prg004',
      title: 'When do you really write the tests?',
      author: 'tabs_and_spaces',
      score: 940,
      ageHours: 9,
      selfText: "The poll is anonymous. Your team lead can't see it.",
      attachment: {
        kind: 'poll',
        remainingHours: 63,
        options: [
          { text: 'Before the code', voteCount: 418 },
          { text: 'Alongside the code', voteCount: 1276 },
          { text: 'Just before the review', voteCount: 1530 },
          { text: 'Just after the outage', voteCount: 689 },
        ],
      },
      comments: [
        {
          author: 'explain_analyse',
          score: 122,
          body: "For a bug, always first. If I haven't seen the test fail, I don't know what it tests.",
        },
        {
          author: 'rubber_duck',
          score: 80,
          body: 'Option four has by far the clearest requirements.',
        },
        {
          author: 'heap_of_trouble',
          score: 31,
          body: "First when I know what I'm building, and afterwards when I'm finding out.",
        },
      ],
    },
    {
      id: 'prg005',
      title: 'Write error messages for the person who will read them at 3 am',
      author: 'rubber_duck',
      score: 2215,
      ageHours: 21,
      attachment: {
        kind: 'link',
        domain: 'offbyone.example',
        path: '/posts/error-messages',
        headline: 'Error messages for three in the morning',
        byline: 'Ravi Lindqvist-Obi',
        article: `The reader of an error message is tired, did not write the code and has just been woken by a telephone. “Invalid configuration” tells that person only that the program knew what was wrong and chose not to say.

A useful message has three parts: what the program was trying to do, what it found and what it expected. Name the file, the setting and the value. Put quotation marks round the value, because one night it will be an empty string or end in a space.

Finally, make each message unique, so that a search of the source leads to exactly one line. If there is an obvious next step, such as a command to run, say that too. None of this takes more than a minute while the code is fresh in your mind, and it is the only documentation that is certain to be read.`,
      },
      comments: [
        {
          author: 'legacy_lil',
          score: 245,
          body: 'Our system has one that says "This should never happen". It has its own dashboard.',
        },
        {
          author: 'solder_on',
          score: 109,
          body: 'The quotation marks tip would have saved me a whole day last week. It was a trailing space.',
        },
        { author: 'tabs_and_spaces', score: 57, body: 'My favourite is still `Error: success`.' },
      ],
    },
    {
      id: 'prg006',
      title: 'My first pull request was merged today. It changes one character',
      author: 'hello_wrold',
      score: 266,
      ageHours: 0.9,
      selfText:
        'It turns a `<` into a `<=`. Finding it took two weekends, and the description is six paragraphs long.',
      comments: [
        {
          author: 'explain_analyse',
          score: 118,
          body: 'One character and six paragraphs is the ratio of a senior engineer.',
        },
        {
          author: 'legacy_lil',
          score: 62,
          body: 'As a maintainer: this is my favourite kind of contribution. Please come back.',
        },
        { author: 'rubber_duck', score: 29, body: 'Congratulations on your zeroth pull request.' },
      ],
    },
    {
      id: 'prg007',
      title: 'After 19 years, we switched off the “temporary” script',
      author: 'legacy_lil',
      score: 31_900,
      ageHours: 2600,
      selfText:
        'It was called `fix_tmp2.sh`, and its first line was a comment that said "remove after Friday". It outlived four rewrites, three offices and the company\'s original name. We had a cake.',
      comments: [
        { author: 'tabs_and_spaces', score: 2900, body: 'It never said which Friday.' },
        {
          author: 'heap_of_trouble',
          score: 1340,
          body: 'Wait for the end of the financial year before you celebrate.',
          replies: [{ author: 'legacy_lil', score: 2210, body: 'Update: it is back on.' }],
        },
      ],
    },
  ],
};
