name: Isosorbide mononitrate
ingredients: [isosorbide]
route: oral
class: Nitrate for angina
category: heart
otherNames: [ISMN]
brands: [Imdur, Monoket, Ismo, Monomil XL, Elantan, Isotard, Chemydur, Monotrate, Duride, Monocordil]
setId: 55f240e1-3056-38cc-e063-6294a90a814e
uses: Makes angina attacks less frequent. It acts too slowly to stop one that has begun.
dosage: Slow-release brands such as Imdur are taken just once a day, at their own strengths. Only the quick-release tablets are taken as 20 mg twice a day, seven hours apart; the long overnight gap keeps them working.
doseFacts:
  - { label: Slow-release, value: Once a day }
  - { label: Quick-release, value: Twice a day }
interactions: Never take sildenafil, tadalafil, vardenafil or riociguat with it, as blood pressure can collapse. Other blood pressure medicines add to dizziness.
warnings: Headaches are common at first and usually fade. Get up slowly. Call an ambulance for chest pain that your fast-acting spray or tablet does not relieve.
pregnancy: Animal studies showed no harm, but it has not been studied in pregnant women.
breastfeeding: It is not known whether any reaches milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol widens blood vessels further and can make you faint.
