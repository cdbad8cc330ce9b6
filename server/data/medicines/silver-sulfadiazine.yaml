name: Silver sulfadiazine cream
ingredients: [silver sulfadiazine]
route: topical
class: Antibacterial burn cream
category: skin
otherNames: [silver sulfadiazine, silver sulphadiazine]
brands: [Silvadene, Flamazine, SSD, Thermazene]
setId: b4d6694f-2b0a-4d64-9e05-2fef6d8e60d9
uses: Prevents and treats infection in deep burns.
dosage: Using a sterile glove, spread a layer about a sixteenth of an inch deep over the cleaned burn once or twice a day. Keep the burn covered with cream at all times, replacing any that rubs or washes off, until it heals or is grafted.
interactions: The silver can inactivate enzyme ointments used to clean wounds. On large burns, enough is absorbed to interact like a sulfa antibiotic.
warnings: Mention any sulfa allergy, G6PD deficiency, or kidney or liver disease first. Fever, a sore throat, jaundice or a spreading rash needs urgent care. It must not be used on premature babies or those under 2 months.
pregnancy: It must not be used close to the birth, as it can cause dangerous jaundice in the newborn.
breastfeeding: Sulfa medicines reach the milk, a concern if the baby is very young, premature or jaundiced.
pregnancyRisk: caution
breastfeedingRisk: caution
