import { expect, test } from 'vitest';
import { clustersOf } from './clusters';

const here = { lat: 0, lng: 0 };
const elevenMetresOn = { lat: 0.0001, lng: 0 };
const aKilometreOn = { lat: 0.009, lng: 0 };

test('places that crowd share a cluster, and one further off stands alone', () => {
  expect(clustersOf([here, aKilometreOn, elevenMetresOn], 100)).toEqual([[here, elevenMetresOn], [aKilometreOn]]);
});

test('a smaller gap takes a cluster apart', () => {
  expect(clustersOf([here, elevenMetresOn], 10)).toEqual([[here], [elevenMetresOn]]);
});

test('neighbours across the date line share a cluster', () => {
  const neighbours = [
    { lat: -16.8, lng: 179.9999 },
    { lat: -16.8, lng: -179.9999 },
  ];

  expect(clustersOf(neighbours, 100)).toEqual([neighbours]);
});
