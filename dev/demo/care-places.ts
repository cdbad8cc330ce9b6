import type { Specialty } from '@halewise/core/care/specialty';
import type { FacilityKind } from '@halewise/core/facilities/facility';
import { demoId } from './demo';

/** Invented facilities on Montevideo's real streets. Riverside Hospital comes with the staff login. */
export const FACILITIES: [key: string, name: string, kind: FacilityKind, lat: number, lng: number, address: string][] =
  [
    ['parque', 'Parque Clinic', 'clinic', -34.8992, -56.1565, 'Avenida Lord Ponsonby 2512'],
    ['north', 'North Maternity', 'hospital', -34.8838, -56.1668, 'Bulevar General Artigas 2340'],
    ['ceibo', 'Ceibo Laboratory', 'lab', -34.8962, -56.1662, 'Colonia 2291'],
    ['jacaranda', 'Jacarandá Family Practice', 'clinic', -34.8868, -56.1502, 'Avenida Centenario 2744'],
    ['lighthouse', 'Lighthouse Heart Centre', 'clinic', -34.9052, -56.1585, 'Avenida Brasil 2460'],
    ['hornero', "Hornero Children's Hospital", 'hospital', -34.8975, -56.1765, 'Avenida Uruguay 1980'],
    ['rambla', 'Rambla Dental and Eye Clinic', 'clinic', -34.9095, -56.1498, 'Juan Benito Blanco 1035'],
    ['ombu', 'Ombú Medical Centre', 'clinic', -34.8805, -56.1402, 'Avenida 8 de Octubre 3610'],
    ['harbour', 'Harbour General Hospital', 'hospital', -34.9045, -56.1985, 'Mercedes 846'],
    ['tero', 'Tero Diagnostics', 'lab', -34.8985, -56.1325, 'Avenida General Rivera 3590'],
    ['rosaleda', 'Rosaleda Clinic', 'clinic', -34.8595, -56.2035, 'Avenida Buschental 1120'],
  ];

const DOCTORS_AT: Record<string, Record<string, Specialty>> = {
  riverside: {
    'Ana Ferreira': 'obstetrics',
    'Mateo Silva': 'general_practice',
    'Elena Cabrera': 'cardiology',
    'Joaquín Núñez': 'paediatrics',
    'Paula Benítez': 'endocrinology',
    'Andrés Lemos': 'orthopaedics',
  },
  parque: {
    'Sofía Méndez': 'obstetrics',
    'Bruno Castro': 'general_practice',
    'Valeria Ibáñez': 'dermatology',
    'Martín Correa': 'psychiatry',
  },
  north: {
    'Inés Rocha': 'obstetrics',
    'Camila Duarte': 'obstetrics',
    'Renata Sosa': 'gynaecology',
    'Felipe Arce': 'paediatrics',
  },
  jacaranda: { 'Laura Giménez': 'general_practice', 'Pablo Varela': 'general_practice', 'Mariana Paz': 'gynaecology' },
  lighthouse: { 'Ramón Etcheverry': 'cardiology', 'Silvia Moreira': 'cardiology', 'Gonzalo Prieto': 'respiratory' },
  hornero: {
    'Florencia Ríos': 'paediatrics',
    'Nicolás Bianchi': 'paediatrics',
    'Agustina Leal': 'ear_nose_throat',
    'Emilio Farías': 'neurology',
  },
  rambla: { 'Carolina Viera': 'dentistry', 'Santiago Rey': 'dentistry', 'Julia Montero': 'ophthalmology' },
  ombu: {
    'Héctor Alonso': 'general_practice',
    'Natalia Borges': 'rheumatology',
    'Federico Luna': 'gastroenterology',
    'Rosario Vidal': 'obstetrics',
  },
  harbour: {
    'Álvaro Quintana': 'general_surgery',
    'Beatriz Salgado': 'neurology',
    'Ignacio Peña': 'urology',
    'Cecilia Ortiz': 'respiratory',
    'Rodrigo Amaral': 'orthopaedics',
    'Teresa Galván': 'obstetrics',
  },
  rosaleda: { 'Manuel Otero': 'general_practice', 'Daniela Ruiz': 'dermatology', 'Óscar Medina': 'psychiatry' },
};

export const facilityId = (key: string): string => demoId(`facility/${key}`);
export const doctorId = (name: string): string => demoId(`doctor/${name}`);

export const DOCTORS = Object.entries(DOCTORS_AT).flatMap(([key, doctors]) =>
  Object.entries(doctors).map(([name, specialty]) => ({
    id: doctorId(name),
    facilityId: facilityId(key),
    name: `Dr ${name}`,
    specialty,
  })),
);
