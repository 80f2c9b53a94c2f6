/** Text from the sample forum. The link post is the first of "science". */
export const LINK_POST_TITLE = /^A replanted seagrass meadow/;
export const TOP_COMMENT_TEXT = /^The control bays are what make this convincing/;
export const REPLY_TEXT = /^Thank you for noticing/;
export const IMAGE_POST_TITLE = /^Marmalade has supervised/;
export const LONG_POST_TITLE = /^I found my late grandad/;
