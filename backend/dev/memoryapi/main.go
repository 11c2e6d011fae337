// Command memoryapi is an in-memory stand-in for the patient routes, with canned data, scripted
// faults and no business rules. It prints its URL, and runs until its standard input closes.
package main

import (
	"fmt"
	"io"
	"net/http/httptest"
	"os"
)

func main() {
	server := httptest.NewServer(newRouter())
	fmt.Println(server.URL)
	// Any end of input, including an error, means that the parent process has finished.
	_, _ = io.Copy(io.Discard, os.Stdin)
	server.CloseClientConnections()
	server.Close()
}
