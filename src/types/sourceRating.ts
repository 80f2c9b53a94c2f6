export interface SourceRating {
  domain: string;
  rating: 'high' | 'mixed' | 'low';
  note: string;
}
