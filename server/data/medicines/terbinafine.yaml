name: Terbinafine
ingredients: [terbinafine]
route: oral
class: Antifungal tablet
category: infections
otherNames: [terbinafine hydrochloride]
brands: [Lamisil, Sebifin, Terbicip]
setId: 4ee1b667-0cf6-46e4-a740-4fc27904d577
uses: Clears fungal infections of the fingernails and toenails.
dosage: Take 250 mg once a day, for 6 weeks for fingernails or 12 weeks for toenails. The nail only looks normal months later, once it has grown out.
doseFacts:
  - { label: Once a day, value: 250 mg }
  - { label: Fingernails, value: 6 weeks }
  - { label: Toenails, value: 12 weeks }
interactions: It raises levels of tricyclic and some other antidepressants, metoprolol, flecainide and propafenone, and may weaken tamoxifen and codeine. Rifampin lowers its level, while cimetidine and fluconazole raise it.
warnings: It can cause liver failure, so it is not used with liver disease; persistent nausea, dark urine or jaundice needs same-day care. Also report a rash, fever, low mood, or loss of taste or smell, which can be permanent.
pregnancy: Data are insufficient, and nail treatment can usually wait until after the birth.
breastfeeding: It passes into milk, so long courses are generally put off until after weaning.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [liver_disease]
