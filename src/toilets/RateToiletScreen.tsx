import type { ReactNode } from 'react';
import { useRateToiletMutation, useWithdrawToiletRatingMutation } from '@/src/api/toilets';
import { copy } from '@/src/i18n/copy';
import { useUser } from '@/src/store/hooks';
import { RatingForm } from '@/src/ui/form/RatingForm';
import { RoutedToilet } from './RoutedToilet';

const words = copy.toilets.rating;

export function RateToiletScreen(): ReactNode {
  const user = useUser();
  const [rate] = useRateToiletMutation();
  const [withdraw] = useWithdrawToiletRatingMutation();
  return (
    <RoutedToilet title={words.write}>
      {({ id, name, ownRating }) => (
        <RatingForm
          words={words}
          about={name}
          authorName={user.name}
          own={ownRating}
          onPublish={({ stars, text }) => rate({ id, stars, comment: text }).unwrap()}
          onDelete={() => withdraw(id).unwrap()}
        />
      )}
    </RoutedToilet>
  );
}
