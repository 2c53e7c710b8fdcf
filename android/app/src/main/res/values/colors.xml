<resources>
  <color name="coral">#FF7F50</color>
  <color name="accent">#B93C10</color>
</resources>
