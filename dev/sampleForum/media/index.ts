import iconAwwWebp from './icon-aww.webp';
import catWindowsillWebp from './cat-windowsill.webp';
import kittenPepperWebp from './kitten-pepper.webp';
import kittenCrumpetGif from './kitten-crumpet.gif';
import kittenCrumpetWebp from './kitten-crumpet.webp';
import kittenDominoWebp from './kitten-domino.webp';
import ducklingsWebm from './ducklings.webm';
import ducklingsWebp from './ducklings.webp';
import sleepingFoxWebp from './sleeping-fox.webp';
import dogRaincoatWebp from './dog-raincoat.webp';
import owlBoxWebp from './owl-box.webp';
import iconBooksWebp from './icon-books.webp';
import bookshopWebp from './bookshop.webp';
import bookshelvesWebp from './bookshelves.webp';
import islandMapWebp from './island-map.webp';
import iconNewsWebp from './icon-news.webp';
import nightTrainWebp from './night-train.webp';
import windFarmWebp from './wind-farm.webp';
import harbourHousesWebp from './harbour-houses.webp';
import iconScienceWebp from './icon-science.webp';
import seagrassMeadowWebp from './seagrass-meadow.webp';
import oceanZonesWebp from './ocean-zones.webp';
import bumblebeeWebp from './bumblebee.webp';
import pendulumWaveGif from './pendulum-wave.gif';
import pendulumWaveWebp from './pendulum-wave.webp';

export const MEDIA_ASSETS: Record<string, number> = {
  'icon-aww.webp': iconAwwWebp,
  'cat-windowsill.webp': catWindowsillWebp,
  'kitten-pepper.webp': kittenPepperWebp,
  'kitten-crumpet.gif': kittenCrumpetGif,
  'kitten-crumpet.webp': kittenCrumpetWebp,
  'kitten-domino.webp': kittenDominoWebp,
  'ducklings.webm': ducklingsWebm,
  'ducklings.webp': ducklingsWebp,
  'sleeping-fox.webp': sleepingFoxWebp,
  'dog-raincoat.webp': dogRaincoatWebp,
  'owl-box.webp': owlBoxWebp,
  'icon-books.webp': iconBooksWebp,
  'bookshop.webp': bookshopWebp,
  'bookshelves.webp': bookshelvesWebp,
  'island-map.webp': islandMapWebp,
  'icon-news.webp': iconNewsWebp,
  'night-train.webp': nightTrainWebp,
  'wind-farm.webp': windFarmWebp,
  'harbour-houses.webp': harbourHousesWebp,
  'icon-science.webp': iconScienceWebp,
  'seagrass-meadow.webp': seagrassMeadowWebp,
  'ocean-zones.webp': oceanZonesWebp,
  'bumblebee.webp': bumblebeeWebp,
  'pendulum-wave.gif': pendulumWaveGif,
  'pendulum-wave.webp': pendulumWaveWebp,
};
