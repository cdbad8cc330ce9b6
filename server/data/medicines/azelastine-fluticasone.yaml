name: Azelastine with fluticasone nasal spray
ingredients: [azelastine, fluticasone]
route: nasal
class: Antihistamine and steroid nasal spray
category: allergy_and_colds
otherNames: []
brands: [Dymista, Duonase]
setId: 4c557ec4-c4cf-11df-851a-0800200c9a66
uses: Relieves hay fever in the nose, from the age of six.
dosage: Shake gently and use 1 spray in each nostril twice a day.
doseFacts:
  - { label: Each nostril, value: 1 spray }
  - { label: How often, value: Twice a day }
interactions: Ritonavir and cobicistat make the steroid build up in the body. Sedatives add to drowsiness.
warnings: It can make you sleepy, and cause nosebleeds. Wait until the nose has healed after surgery, and report changes in your sight.
pregnancy: The few reports show no harm, but more is known about a steroid spray alone.
breastfeeding: There are no data on milk, though little is absorbed.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol adds to any sleepiness.
cautionWith: [weak_immune_system]
