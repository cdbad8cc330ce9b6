name: Budesonide capsules
ingredients: [budesonide]
route: oral
class: Gut-targeted steroid
category: stomach
otherNames: [oral budesonide]
brands: [Entocort EC, Entocort, Budenofalk, Ortikos, Uceris, Cortiment]
setId: 3a18d5a7-04c5-4137-8155-70a8adc0a48b
uses: Settles mild to moderate Crohn's disease of the lower small bowel and first part of the colon.
dosage: Adults take 9 mg each morning for up to 8 weeks. That may be followed by 6 mg a day for up to 3 months. Do not chew or crush the capsules. The tablets for ulcerative colitis release it further down the bowel, and cannot be swapped for these.
doseFacts:
  - { label: During a flare, value: 9 mg }
  - { label: How often, value: Each morning }
interactions: Ketoconazole, itraconazole, ritonavir, erythromycin and ciclosporin can multiply its level and should be avoided.
warnings: It makes infections likelier; get advice after contact with chickenpox or measles. Long use can suppress your own steroid production, so let the prescriber plan how you stop.
pregnancy: Human reports are too few to judge, and high doses harmed animals. Active Crohn's is a risk to pregnancy too.
breastfeeding: The capsules have not been studied, and give higher blood levels than the inhaler.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Avoid grapefruit juice for the whole course.
cautionWith: [liver_disease, weak_immune_system, diabetes]
