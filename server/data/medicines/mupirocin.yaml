name: Mupirocin ointment
ingredients: [mupirocin]
route: topical
class: Antibiotic skin ointment
category: skin
otherNames: [pseudomonic acid, mupirocin cream]
brands: [Bactroban, Centany, T-Bact]
setId: da2f7d4e-82c6-4790-8eea-3a97e5b30734
uses: Treats impetigo and similar small bacterial skin infections.
dosage: Dab a small amount on the sores three times a day, under gauze if you like. Go back to your prescriber if they are no better in 3 to 5 days.
doseFacts:
  - { label: Times a day, value: Three }
  - { label: Review after, value: 3–5 days }
interactions: Do not mix it with other creams on the same spot, as that has not been studied.
warnings: Keep this ointment out of the eyes and nose, and off large open wounds. Seek advice for marked irritation or severe diarrhoea.
pregnancy: Animal studies showed no harm, and little passes through the skin. With no human studies, the label advises it only for clear need.
breastfeeding: Little is likely to reach milk, though the label suggests caution. If you use it on the breast, wash it off well before each feed.
pregnancyRisk: low
breastfeedingRisk: low
