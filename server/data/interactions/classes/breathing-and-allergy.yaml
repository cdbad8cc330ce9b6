SHORT_ACTING_BETA_AGONISTS: [albuterol, levalbuterol, terbutaline]

LONG_ACTING_BETA_AGONISTS: [formoterol, salmeterol, vilanterol, arformoterol, indacaterol, olodaterol]

BETA_AGONISTS: [SHORT_ACTING_BETA_AGONISTS, LONG_ACTING_BETA_AGONISTS]

INHALED_ANTIMUSCARINICS: [tiotropium, ipratropium, umeclidinium, aclidinium, glycopyrronium (inhaled), revefenacin]

INHALED_STEROIDS: [fluticasone, budesonide, beclomethasone, ciclesonide, mometasone]

NASAL_STEROIDS:
  - fluticasone (nasal)
  - mometasone (nasal)
  - budesonide (nasal)
  - beclomethasone (nasal)
  - triamcinolone (nasal)

THEOPHYLLINES: [theophylline, aminophylline]

SEDATING_ANTIHISTAMINES:
  - diphenhydramine
  - chlorpheniramine
  - promethazine
  - brompheniramine
  - carbinoxamine
  - clemastine
  - cyproheptadine
  - dimenhydrinate
  - doxylamine
  - hydroxyzine
  - meclizine
  - pyrilamine
  - triprolidine

NEWER_ANTIHISTAMINES: [cetirizine, loratadine, fexofenadine, desloratadine, levocetirizine]

DECONGESTANTS: [pseudoephedrine, phenylephrine, ephedrine]

PRESSORS: [epinephrine, norepinephrine, dopamine, droxidopa, isoproterenol, midodrine]
