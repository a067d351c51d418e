import behaviour from '../../../assets/artwork/category-behaviour.svg';
import diseases from '../../../assets/artwork/category-diseases.svg';
import firstAid from '../../../assets/artwork/category-first-aid.svg';
import grooming from '../../../assets/artwork/category-grooming.svg';
import nutrition from '../../../assets/artwork/category-nutrition.svg';
import vaccination from '../../../assets/artwork/category-vaccination.svg';
import articles from '../../../assets/artwork/empty-articles.svg';
import bookings from '../../../assets/artwork/empty-bookings.svg';
import pets from '../../../assets/artwork/empty-pets.svg';
import questions from '../../../assets/artwork/empty-questions.svg';
import records from '../../../assets/artwork/empty-records.svg';
import reminders from '../../../assets/artwork/empty-reminders.svg';
import search from '../../../assets/artwork/empty-search.svg';
import logo from '../../../assets/artwork/logo.svg';
import offline from '../../../assets/artwork/offline.svg';
import bird from '../../../assets/artwork/species-bird.svg';
import cat from '../../../assets/artwork/species-cat.svg';
import dog from '../../../assets/artwork/species-dog.svg';
import fish from '../../../assets/artwork/species-fish.svg';
import other from '../../../assets/artwork/species-other.svg';
import rabbit from '../../../assets/artwork/species-rabbit.svg';
import reptile from '../../../assets/artwork/species-reptile.svg';
import welcome from '../../../assets/artwork/welcome.svg';

export const brandSources = { logo, welcome };

export const stateSources = { articles, bookings, offline, pets, questions, records, reminders, search };

export const speciesSources = { dog, cat, bird, rabbit, fish, reptile, other };

export const categorySources = { nutrition, vaccination, behaviour, grooming, diseases, first_aid: firstAid };

export type ArtworkName = keyof typeof stateSources;
export type SpeciesName = keyof typeof speciesSources;
export type CategoryName = keyof typeof categorySources;
