<resources>
  <color name="accent">#FF7F50</color>
</resources>
