name: Desiccated thyroid
ingredients: [thyroid (usp)]
route: oral
class: Natural thyroid hormone
category: hormones
otherNames: [thyroid, thyroid extract, thyroid USP, NDT]
brands: [Armour Thyroid, NP Thyroid, Nature-Throid, Westhroid, Adthyza, WP Thyroid, Niva Thyroid]
setId: f5fefea5-51ab-40d8-aefc-356329253467
boxedWarning: Thyroid hormone must not be used for weight loss. Normal doses do not work for that, and large ones can be life-threatening, especially with appetite suppressants.
uses: Replaces the hormones missing in an underactive thyroid. It is made from pig thyroid glands.
dosage: Adults usually start on 30 mg a day, or 15 mg if heart disease is a concern, adding 15 mg every 2 to 3 weeks. Most settle on 60 to 120 mg a day, guided by blood tests.
doseFacts:
  - { label: 'Start, daily', value: 30 mg }
  - { label: Usual daily dose, value: 60–120 mg }
interactions: Starting it strengthens warfarin and can raise the need for diabetes medicines. Colestyramine, calcium and iron reduce its absorption. Biotin supplements distort thyroid blood tests.
warnings: Chest pain needs emergency care, and palpitations, sweating or weight loss suggests too high a dose. Weak adrenal glands must be treated before it is started.
pregnancy: Keep taking it, because the baby depends on your thyroid hormone. See your doctor promptly, as levothyroxine is usually preferred and the dose often rises.
breastfeeding: Only minimal amounts enter milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease, diabetes]
